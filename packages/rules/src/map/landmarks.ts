import { plainWords } from '@companion/shared/search';
import type { Point } from './geometry';

/**
 * Gigametres from each system's star in game 4.9, as reported by T3SoD/NexusApp (MIT). Distances
 * alone cannot say where the star is or which way round a system lies.
 */
const LANDMARKS = new Map<string, [x: number, y: number]>([
  ['stanton/hurston', [12.85, 0]],
  ['stanton/crusader', [-18.96, -2.66]],
  ['stanton/arccorp', [18.59, -22.15]],
  ['stanton/microtech', [22.46, 37.19]],
  ['stanton/pyro gateway', [3.31, -27.98]],
  ['stanton/nyx gateway', [-62.28, 23.47]],
  ['stanton/terra gateway', [51.12, -5.27]],
  ['pyro/pyro i', [1.72, -8.09]],
  ['pyro/monox', [9.2, 5.31]],
  ['pyro/bloom', [-8.9, -15.42]],
  ['pyro/pyro v', [42.29, -7.45]],
  ['pyro/terminus', [-52.34, -43.92]],
  ['pyro/stanton gateway', [-37.61, 37.44]],
  ['pyro/nyx gateway', [32.99, -38.15]],
  ['nyx/pyro gateway', [-12, 20.78]],
  ['nyx/stanton gateway', [-13.5, -23.38]],
]);

export function landmarkAt(systemName: string, name: string): Point | undefined {
  const found = LANDMARKS.get(`${plainWords(systemName)}/${plainWords(name)}`);
  return found && { x: found[0], y: found[1] };
}
