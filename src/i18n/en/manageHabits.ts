export const manageHabits = {} as const;
