export const clerk = {} as const;
