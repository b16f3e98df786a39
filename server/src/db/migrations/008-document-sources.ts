export const documentSources = `SELECT 1`;
