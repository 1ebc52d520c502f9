export const overview = {
  allHabits: 'All habits',
  goalsMet: 'Goals met',
  completeDays: 'Complete days',
  squares: 'Squares',
  habits: 'Habits',
  empty: {
    title: 'Your year starts here',
    message: 'Create a habit, and each day you meet your goals fills a square.',
    action: 'Create a habit',
  },
  day: {
    share: '{{metCount}} of {{dueCount}} met',
    nothingDue: 'Nothing due',
    noHabits: 'None of your habits had started yet',
  },
} as const;
