export const calls = `SELECT 1`;
