/** Round figures for a mid-sized freighter. They rank trips; they do not promise an arrival. */
const QUANTUM_GM_PER_MINUTE = 15;
const JUMP_MINUTES = 5;
const DOCKING_MINUTES = 2;
const DESCENT_MINUTES = 4;
const KIOSK_MINUTES = 2;
const HANDLED_SCU_PER_MINUTE = 40;

/** Time between the pad and quantum travel, the same in either direction. */
export const approachMinutes = (inSpace: boolean): number =>
  inSpace ? DOCKING_MINUTES : DESCENT_MINUTES;

export const cruiseMinutes = (gm: number, jumps: number): number =>
  gm / QUANTUM_GM_PER_MINUTE + jumps * JUMP_MINUTES;

/** What a cargo takes at its two ends: a fixed time, and so much for each SCU. */
export const BOTH_KIOSKS_MINUTES = 2 * KIOSK_MINUTES;
export const MINUTES_PER_SCU = 2 / HANDLED_SCU_PER_MINUTE;

/** Buying and loading a cargo at one end, then unloading and selling it at the other. */
export const cargoMinutes = (scu: number): number => BOTH_KIOSKS_MINUTES + scu * MINUTES_PER_SCU;
