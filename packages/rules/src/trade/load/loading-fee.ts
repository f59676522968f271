import type { Boxes } from '../types';

/** In aUEC, from players' readings at two stations. Others charge up to 1.4 times as much. */
const BASE_FEE = 150;
const FEE_PER_BOX = 30;
const FEE_PER_SCU = 20;

/** An estimate of what a loading service charges at one end of a leg. */
export const loadingFee = (scu: number, boxes: Boxes): number =>
  boxes.reduce((fee, { count }) => fee + count * FEE_PER_BOX, BASE_FEE + scu * FEE_PER_SCU);
