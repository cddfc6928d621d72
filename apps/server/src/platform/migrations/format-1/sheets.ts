export const sheets = `
`;
