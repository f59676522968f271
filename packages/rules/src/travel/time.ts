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

/** Buying and loading a cargo at one end, then unloading and selling it at the other. */
export const cargoMinutes = (scu: number): number =>
  2 * (KIOSK_MINUTES + scu / HANDLED_SCU_PER_MINUTE);

export const MINUTES_PER_SCU = 2 / HANDLED_SCU_PER_MINUTE;
