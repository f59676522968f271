/** The provider numbers each of its tables separately, so our ids name the table too. */
export type IdSpace =
  'system' | 'planet' | 'moon' | 'station' | 'city' | 'outpost' | 'orbit' | 'terminal';

export const idIn = (space: IdSpace, number: number): string => `${space}:${number}`;

/** The provider's number behind any id of ours. Hull and commodity ids are the bare number. */
export const providerNumber = (id: string): number => Number(id.slice(id.indexOf(':') + 1));

/** Stanton, the lawful system in which players begin. */
export const HOME_SYSTEM_ID = idIn('system', 68);
