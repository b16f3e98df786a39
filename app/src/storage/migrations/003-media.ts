export const media = `SELECT 1`;
