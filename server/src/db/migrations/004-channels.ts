export const channels = `SELECT 1`;
