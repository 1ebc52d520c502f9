export const legal = {
  terms: {
    title: 'Terms',
    summary:
      'You pay for the app, your history stays yours, and you can export it at any time, with or without a plan.',
    sections: {
      plans: {
        title: 'Plans',
        body: "Using Yeartile needs a Pro plan: Monthly, Yearly or Lifetime. Each one unlocks every feature. If you installed Yeartile before Pro was required, you keep every feature for free. Plans are sold by {{store}}, at the price shown before you confirm, and the store's own terms also apply.",
      },
      trial: {
        title: 'Free trial',
        body: 'New subscribers can start Monthly with 7 free days. The store decides who is eligible. The monthly price is charged when the trial ends, unless you cancel at least 24 hours before.',
      },
      renewal: {
        title: 'Renewing and cancelling',
        body: 'Monthly and Yearly renew automatically until you cancel in {{store}}, at least 24 hours before the period ends. You keep Pro until then. Deleting the app, deleting your cloud data or buying Lifetime does not cancel a subscription.',
      },
      refunds: {
        title: 'Refunds',
        body: 'Refunds are handled by {{store}}. A refunded plan stops unlocking the app.',
      },
      ending: {
        title: 'When a plan ends',
        body: "Check-ins, reminders, widgets and uploads stop. Nothing is deleted: you can export your history, or choose a plan and carry on. If the store can't be reached, a subscription keeps working for 7 days after it was last confirmed.",
      },
      devices: {
        title: 'Your devices',
        body: 'A plan works on the devices that use the store account that bought it, and enables sync for one cloud account at a time. Apple devices sync with Apple devices, and Android devices with Android devices. To move between them, export and import your history. The plan does not move with it.',
      },
      limits: {
        title: 'What Yeartile is not',
        body: "Yeartile is a personal record, not medical advice or treatment. Your device can delay reminders and sync can be interrupted, so don't rely on it for medication, and keep an exported copy of history that matters to you. Nothing here limits your rights as a consumer.",
      },
      contact: {
        title: 'Contact',
        body: "Use the support link on Yeartile's page in {{store}}.",
      },
    },
  },
  privacy: {
    title: 'Privacy',
    summary:
      'No ads, no analytics, no tracking. Your data is used only to run the app, and is never sold.',
    sections: {
      device: {
        title: 'On your device',
        body: 'Your habits, check-ins, notes, reminders and settings are stored on your device, and can be part of its system backup. Reminders and widgets are made on the device. If you use the app lock, your device checks your face, fingerprint or passcode, and Yeartile never sees them.',
      },
      sync: {
        title: 'Sync',
        body: "Sync starts once you have Pro and your {{account}} is available. It copies your habits, check-ins, notes and reminder times to Yeartile's database, hosted by Google Firebase. The copy is encrypted in transit and in storage, but not end to end: no other user can read it, though the people who run Yeartile technically can. You can turn sync off in Settings.",
      },
      identity: {
        title: 'How your devices find each other',
        body: 'There is no account to create. Your device signs in to Firebase anonymously and sends a token for your {{account}}. Our server checks it and keeps only a one-way identifier, not your name or email address. Like any server, Firebase receives your IP address when your device connects.',
      },
      purchases: {
        title: 'Purchases',
        body: "Payments are handled by {{store}}, and Yeartile never sees your payment details. With sync on, our server checks the store's proof of purchase and keeps your plan, its end date and an anonymous purchase identifier.",
      },
      files: {
        title: 'Exports and backups',
        body: 'An exported file holds your full history, notes included, and is not encrypted. It goes only where you send it. Safety backups are copies that Yeartile makes by itself and keeps on your device.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'A deleted habit can be restored for 30 days. After that its contents are erased from your device and the cloud, leaving only a marker that tells your other devices to remove it. A safety backup on your device can still hold it until a newer one takes its place.\n\n“Delete cloud data”, below and under Sync in Settings, erases the whole synced copy and your identifier, with or without a plan. Until you do that, the copy is kept. Removing the app erases what is on your device. Neither cancels a subscription.',
      },
      contact: {
        title: 'Contact',
        body: "For questions or requests about your data, use the support link on Yeartile's page in {{store}}.",
      },
    },
  },
} as const;
