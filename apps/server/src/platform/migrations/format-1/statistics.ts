export const statistics = `
`;
