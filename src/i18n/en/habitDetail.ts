export const habitDetail = {
  edit: 'Edit habit',
  pause: 'Pause habit',
  currentStreak: 'Current streak',
  bestStreak: 'Best streak',
  noRateYet: 'Soon',
  archived: {
    title: 'Archived',
    message: 'It is hidden from Today and sends no reminders. Its history is kept.',
    action: 'Unarchive',
  },
  grid: {
    pastYear: 'Past year',
    met: 'Goal met',
    missed: 'Missed',
    skipped: 'Skipped or paused',
    less: 'Less',
    more: 'More',
    summary:
      '{{label}}. Full squares: {{fullCount}}. Partly filled: {{partialCount}}. Missed: {{missedCount}}.',
  },
  history: 'History',
  notesFailed: "Your notes couldn't be read",
  search: {
    title: 'Search notes',
    placeholder: 'Type a word',
    count_one: '{{count, number}} note',
    count_other: '{{count, number}} notes',
    noResults: { title: 'No notes found', message: 'Try a shorter or a different word.' },
    noNotes: {
      title: 'No notes yet',
      message: 'Tap any day in the grid or the history to add one.',
    },
  },
  share: {
    title: 'Share your year',
    action: 'Share image',
    privacy: 'Only this picture is shared. Your notes stay private.',
    failed: "The image couldn't be shared. Please try again.",
    rate: 'Success rate',
    yearTo: 'The year to {{date}}',
  },
} as const;
