export const locations = `SELECT 1`;
