export const messenger = `SELECT 1`;
