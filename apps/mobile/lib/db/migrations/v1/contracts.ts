export const contractsSql = '';
