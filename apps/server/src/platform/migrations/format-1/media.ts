export const media = `
`;
