export const push = `SELECT 1`;
