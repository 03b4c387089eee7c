export const techniques = {} as const;
