export const loadoutsSql = '';
