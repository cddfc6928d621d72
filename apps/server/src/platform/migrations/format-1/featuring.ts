export const featuring = `
`;
