export const attachments = `SELECT 1`;
