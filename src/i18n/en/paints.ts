export const paints = {} as const;
