export const habitDetail = {} as const;
