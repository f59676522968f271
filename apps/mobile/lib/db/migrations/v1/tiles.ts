export const tilesSql = '';
