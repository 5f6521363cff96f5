/** A stamp for each field of a row. */
export const merge = `
ALTER TABLE records ADD COLUMN stamps TEXT;
`;
