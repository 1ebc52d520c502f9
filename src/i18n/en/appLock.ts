export const appLock = {
  title: 'App lock',
  intro: {
    title: 'Keep your habits to yourself',
    ios: 'Yeartile asks for Face ID, Touch ID or your passcode each time you open it.',
    android: 'Yeartile asks for your fingerprint, face or screen lock each time you open it.',
  },
  toggle: 'Lock Yeartile',
  effects: {
    title: 'While it is on',
    preview: 'App switcher',
    previewDetail: {
      ios: 'The preview is covered',
      android: 'The preview is blank and screenshots are blocked',
    },
    notifications: 'Notifications',
    widgets: 'Widgets',
    noNames: 'No habit names are shown',
  },
  noPasscode: {
    title: 'This device has no passcode',
    whileOff: "Set a passcode in your device's settings, then come back to turn on the lock.",
    whileOn:
      "Yeartile opens without asking until you set a passcode in your device's settings again.",
  },
  failed: "We couldn't confirm that it's you. Please try again.",
  locked: 'Yeartile is locked',
  unlock: 'Unlock',
  prompt: {
    unlock: 'Unlock Yeartile',
    turnOn: 'Turn on the app lock',
    turnOff: 'Turn off the app lock',
  },
} as const;
