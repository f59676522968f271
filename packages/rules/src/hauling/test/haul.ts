import { haulMap, lastTicked, withStops, withStopTicked } from '..';
import { createTravelModel } from '../../travel';

const station = (name) => ({
  id: `station:${name}`,
  kind: 'station',
  name,
  parentId: 'system:1',
  systemId: 'system:1',
  orbitId: name,
});
const locations = [
  ...['A', 'B', 'C'].map(station),
  { ...station('C'), id: 'terminal:1', kind: 'terminal', name: 'Admin', parentId: 'station:C' },
];
const distances = [
  { fromOrbitId: 'A', toOrbitId: 'B', gm: 10 },
  { fromOrbitId: 'B', toOrbitId: 'C', gm: 5 },
  { fromOrbitId: 'A', toOrbitId: 'C', gm: 14 },
];

export const travel = createTravelModel(locations, {
  distances,
  gateways: [],
  refuelTerminalIds: [],
});
export const map = haulMap(locations, travel, (name) => `station:${name}`);

export const hullOf = (cargoScu, maxBoxScu = null) => ({
  name: `Hull ${cargoScu}`,
  cargoScu,
  maxBoxScu,
});

/** The contracts once these stops are ticked, one after another. */
export const ticked = (contracts, ...stopIds) =>
  stopIds.reduce((all, id) => {
    const turn = lastTicked(all)?.turn ?? 0;
    return all.map((each) => withStops(each, withStopTicked(each.stops, id, true, turn), 0));
  }, contracts);

export const boxText = (counts) =>
  counts.map(({ boxes, scuPerBox }) => `${boxes}x${scuPerBox}`).join(' ');
