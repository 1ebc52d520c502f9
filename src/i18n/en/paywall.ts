export const paywall = {
  title: 'Yeartile Pro',
  restore: 'Restore',
  headline: 'Your year,\none square at a time',
  benefits: {
    habits: 'Unlimited habits to build or quit',
    widgets: 'Widgets, reminders and smart rescue',
    sync: { ios: 'Sync across your Apple devices', android: 'Sync across your Android devices' },
    privacy: 'No ads, no tracking',
  },
  storeName: { ios: 'the App Store', android: 'Google Play' },
  connecting: 'Connecting to the store…',
  unavailable: 'Store unavailable, try again',
  unavailableHint: 'Check your connection to {{store}}.',
  plans: {
    monthly: {
      name: 'Monthly',
      billing: 'Billed every month',
      buy: 'Subscribe for {{price}} a month',
      renewal: 'Renews every month until you cancel in {{store}}.',
    },
    yearly: {
      name: 'Yearly',
      billing: 'Billed every year',
      buy: 'Subscribe for {{price}} a year',
      renewal: 'Renews every year until you cancel in {{store}}.',
    },
    lifetime: {
      name: 'Lifetime',
      billing: 'Pay once',
      buy: 'Buy Lifetime for {{price}}',
      renewal: 'One payment. Nothing renews.',
    },
  },
  trial: {
    badge: '7-day trial',
    buy: 'Try 7 days, then {{price}} a month',
    renewal: 'After the free trial, renews every month until you cancel in {{store}}.',
  },
  saving: 'Save {{percent}}',
  planRequired: 'Yeartile needs a plan.',
  purchasing: 'Waiting for the store…',
  cancelled: "Purchase cancelled. You haven't been charged.",
  outcome: {
    refused: {
      title: 'The store declined the purchase',
      message: 'Check your payment method and purchase restrictions, then try again.',
    },
    failed: {
      title: "The purchase didn't finish",
      message: 'Try again, or tap Restore if you were charged.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Your purchase unlocks by itself once the store confirms it.',
    },
  },
  restoreOutcome: {
    restored: 'Your purchase is restored.',
    notFound: 'No active purchase was found for this store account.',
    failed: "Purchases couldn't be restored. Check your connection and try again.",
  },
  confirmation: {
    trial: 'Your 7-day trial has started.',
    pro: 'Welcome to Yeartile Pro.',
    lifetime: 'Yeartile Pro is yours for good.',
  },
  locked: {
    expired: {
      title: 'Your plan has ended',
      message: 'Your history is kept, and you can export it.',
    },
    unverified: {
      title: 'Your plan needs a check',
      message:
        "The store hasn't confirmed it for 7 days. Your history is kept, and opens as soon as it does. There's no need to buy again.",
    },
    export: 'Export',
    exportHint: 'Save your history to a file, for free',
    deleteCloudData: 'Delete cloud data',
    deleteCloudDataHint: 'Remove the synced copy',
  },
  plan: {
    title: 'Your plan',
    name: {
      none: 'No plan',
      trial: 'Free trial',
      monthly: 'Pro Monthly',
      yearly: 'Pro Yearly',
      lifetime: 'Pro Lifetime',
      grandfathered: 'Early supporter',
    },
    detail: {
      none: 'Choose a plan to use Yeartile',
      trialConverts: 'Becomes Monthly on {{date}}',
      renews: 'Renews on {{date}}',
      ends: 'Ends on {{date}}',
      renewsUndated: 'Renews automatically',
      endsUndated: 'Ends with the current period',
      lifetime: 'Yours for good',
      grandfathered: 'Every feature, free for good',
    },
    manage: 'Manage subscription',
    manageHint: 'Change or cancel it in {{store}}',
    manageFailed: "The store couldn't be opened. Please try again.",
    restoreHint: 'Find your earlier purchases',
    included: 'Included',
    upgradeTitle: 'Pay once, keep it for good',
    upgradeMessage:
      "Lifetime doesn't cancel your subscription. Cancel it in {{store}} afterwards so that you aren't charged again.",
    cancelReminder: {
      title: 'Your subscription still renews',
      message:
        "You no longer need it. Cancel it under Manage subscription so that you aren't charged again.",
    },
  },
} as const;
