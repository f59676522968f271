export const fleetSql = '';
