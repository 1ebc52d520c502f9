export const sync = {
  title: 'Sync',
  status: {
    idle: 'Up to date',
    syncing: 'Syncing…',
    offline: 'Offline',
    error: 'Error',
    off: 'Sync off',
  },
  pendingCount_one: '{{amount}} change waiting',
  pendingCount_other: '{{amount}} changes waiting',
  lastSync: 'Last sync',
  never: 'Not yet',
  changesWaiting: 'Changes waiting',
  account: { ios: 'iCloud account', android: 'Google account' },
  idleMessage: 'All your habits are saved in the cloud.',
  offlineMessage: "Keep checking in. Your changes will upload when you're back online.",
  progress: {
    starting: 'You can keep using the app.',
    download_one: '{{amount}} change received',
    download_other: '{{amount}} changes received',
    upload: 'Uploading changes: {{completed}} of {{total}}',
  },
  errorCause: {
    identity: "Your {{account}} couldn't be confirmed. Check that you're signed in on this device.",
    purchase: "Your plan couldn't be confirmed with the store, so changes can't upload yet.",
    notGrandfathered:
      'Your free Pro syncs only with a {{account}} that you used here before Pro began. Choose that account if you have one.',
    refused: "The cloud didn't accept some changes.",
    quota: 'The cloud has reached its usage limit for now.',
    timeout: 'The cloud took too long to answer.',
    unavailable: "The cloud isn't available right now.",
    unexpected: 'Something went wrong on this device. Check that it has free space.',
  },
  errorMessage: '{{cause}} Your habits are safe on this device.',
  offReason: {
    notConfigured: "This version of the app can't sync. Your habits stay on this device.",
    notEntitled: 'Sync is part of Pro. It turns on while you have a plan.',
    switchedOff: 'Changes stay on this device until you turn sync on.',
    signedOut: "To sync, sign in to your {{account}} in this device's Settings app.",
    notAuthorized:
      'Choose your {{account}} to keep your habits on all your devices. There is nothing to sign up for.',
    accountChanged:
      'This device is now on a different {{account}}. Nothing is uploaded until you agree.',
    cloudDataDeleted: 'Your cloud data was deleted. Your habits are still on this device.',
    sessionEnded:
      'This device is no longer connected, usually because the cloud data was deleted on another one. Your habits are still here.',
  },
  turnOn: 'Turn on sync',
  export: 'Export a copy',
  invitation: {
    message: 'Use your Google account to keep your habits on all your Android devices.',
    accept: 'Set up sync',
    decline: 'No thanks',
  },
  switchTitle: 'Sync this device',
  switchSubtitle: 'Uses your {{account}}',
  changeAccount: 'Use another Google account',
  consent: {
    title: 'Upload your habits?',
    message: {
      ios: "Your habits, check-ins and notes will sync with the iCloud account that's on this device now, and be combined with any that it already has.",
      android:
        'Your habits, check-ins and notes will sync with the Google account that you choose next, and be combined with any that it already has.',
    },
    confirm: 'Sync',
  },
  devices: {
    title: 'Which devices sync',
    ios: 'iPhone and iPad',
    android: 'Android phones and tablets',
    included: 'When they use the same {{account}}',
    excluded: "They can't sync with this device. Use Export and Import to move your habits.",
  },
  deletion: {
    title: 'Delete cloud data',
    footnote:
      'Removes everything that Yeartile keeps in the cloud. Your habits stay on this device.',
    confirmTitle: 'Delete cloud data?',
    message:
      "This removes your habits, check-ins and notes from the cloud for good, and turns sync off on all your devices. Each device keeps what's already on it.",
    grandfatheredTitle: "You won't be able to sync again",
    grandfatheredMessage:
      "Your free Pro is recorded in this cloud data. This device keeps Pro, but it can't upload again, and Restore won't find Pro on a new device.",
    billingTitle: "This doesn't cancel a subscription",
    billingMessage: 'Billing continues until you cancel in {{store}}.',
    done: 'Cloud data deleted',
    failed: "Your cloud data couldn't be deleted",
  },
  enableFailed: "Sync couldn't be turned on",
  failure: {
    offline: 'Connect to the internet, then try again.',
    identity: 'Sign in to your {{account}} on this device, then try again.',
    other: 'Please try again in a moment.',
  },
} as const;
