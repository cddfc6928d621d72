export const offers = `
`;
