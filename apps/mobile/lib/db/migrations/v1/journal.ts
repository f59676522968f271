export const journalSql = '';
