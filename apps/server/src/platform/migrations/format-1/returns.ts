export const returns = `
`;
