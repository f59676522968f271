export const runsSql = '';
