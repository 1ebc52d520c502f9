export const widgets = {
  openApp: 'Open the app',
  noHabits: 'No habits yet',
  nothingDue: 'Nothing due today',
  habitUnavailable: 'This habit is no longer here',
  restDay: 'Rest day',
  hiddenName: 'Habit {{position}}',
  /** Short, since its button shares the small widget's header with the habit's name. */
  undo: 'Undo',
  undoCheckIn: 'Undo the last slip for {{name}}',
  shareLabel: 'Habits done today: {{metCount}} of {{dueCount}}',
  gridLabel: 'Full squares in the last 5 weeks: {{value}}',
  configuration: {
    oneTitle: 'Choose a habit',
    severalTitle: 'Choose habits',
    automatic: 'Automatic',
    automaticOne: 'The first habit due today',
    automaticSeveral: 'The first {{limit}} habits due today',
    selectedCount: '{{selected}} of {{limit}} chosen',
    lockedMessage: 'Widgets are part of Yeartile Pro. Open the app to see your plan.',
    noHabitsMessage: 'Create a habit in the app and it will appear on this widget.',
  },
  /** Shown by the system, so prebuild writes these to the native projects' string resources. */
  picker: {
    habitName: 'Habit',
    habitDescription: 'Check in and see your last five weeks.',
    habitListName: 'Today',
    habitListDescription: 'Check in on up to four habits.',
    ringName: 'Progress',
    ringDescription: 'See how many of today’s habits are done.',
    habitsParameter: 'Habits',
    checkInAction: 'Check in',
  },
} as const;
