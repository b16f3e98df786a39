export const records = `
CREATE TABLE records (name TEXT PRIMARY KEY, json TEXT NOT NULL);
`;
