export const featuring = {} as const;
