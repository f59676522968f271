import type { Location, TerminalFacts, TravelTable } from '@companion/shared/market';

interface Place {
  name: string;
  site: NonNullable<Location['site']>;
  moon?: string;
  /** The trade terminal's short name, where it is not the place's own. */
  desk?: string;
  dock?: boolean;
  elevator?: false;
  shops?: Record<string, TerminalFacts['service']>;
}

interface Orbit {
  name: string;
  /** Rough position in gigametres from the star. */
  at: readonly [number, number];
  /** The planet that it belongs to. Gateways have none. */
  planet?: string;
  places: Place[];
}

const station = (name: string, more: Partial<Place> = {}): Place => ({
  name,
  site: 'space',
  ...more,
});
const outpost = (name: string, moon?: string): Place => ({ name, site: 'outpost', moon });
const city = (name: string, desk: string, shops: Place['shops']): Place => ({
  name,
  site: 'city',
  desk,
  shops,
});
const planet = (name: string, at: Orbit['at'], ...places: Place[]): Orbit => ({
  name,
  at,
  planet: name,
  places,
});
const gateway = (name: string, at: Orbit['at']): Orbit => ({
  name,
  at,
  places: [station(name, { dock: true })],
});

const SYSTEMS: Record<string, Orbit[]> = {
  Stanton: [
    planet(
      'ArcCorp',
      [19, -22],
      city('Area 18', 'TDD Area 18', { CenterMass: 'item', 'Astro Armada': 'shipSale' }),
      station('Baijini Point', { dock: true }),
      outpost('ArcCorp Mining Area 045', 'Wala'),
      outpost('Shubin Mining Facility SAL-2', 'Lyria'),
    ),
    planet(
      'Hurston',
      [13, 0],
      city('Lorville', 'CBD Lorville', { 'New Deal': 'shipSale' }),
      station('Everus Harbor', { dock: true, shops: { 'Platinum Bay': 'item' } }),
      outpost('HDMS-Bezdek', 'Arial'),
      outpost('HDMS-Lathan', 'Arial'),
    ),
    planet(
      'Crusader',
      [-19, -3],
      city('Orison', 'TDD Orison', { "Cousin Crow's": 'item' }),
      station('Seraphim Station', { dock: true }),
      station('GrimHEX', { moon: 'Yela', shops: { "Dumper's Depot": 'item' } }),
      { ...outpost("Brio's Breaker Yard", 'Daymar'), elevator: false },
    ),
    planet(
      'microTech',
      [22, 37],
      city('New Babbage', 'TDD New Babbage', { 'Omega Pro': 'item' }),
      station('Port Tressler', { dock: true }),
      outpost('Rayari Deltana Research Outpost'),
    ),
    {
      name: 'ARC-L1',
      at: [17, -20],
      planet: 'ArcCorp',
      places: [station('ARC-L1 Wide Forest Station', { desk: 'ARC-L1' })],
    },
    gateway('Pyro Gateway (Stanton)', [3, -28]),
    gateway('Nyx Gateway (Stanton)', [-62, 23]),
  ],
  Pyro: [
    planet('Monox', [9, 5], outpost("Jackson's Swap")),
    planet('Bloom', [-9, -15], station('Orbituary', { dock: true }), outpost('The Golden Riviera')),
    planet(
      'Terminus',
      [-52, -44],
      station('Ruin Station', { dock: true, shops: { 'Buy and Fly': 'shipSale' } }),
    ),
    gateway('Stanton Gateway (Pyro)', [-38, 37]),
    gateway('Nyx Gateway (Pyro)', [33, -38]),
  ],
  Nyx: [
    { name: 'Delamar', at: [15, 0], places: [city('Levski', 'Levski', { "Teach's": 'shipSale' })] },
    gateway('Pyro Gateway (Nyx)', [-12, 21]),
    gateway('Stanton Gateway (Nyx)', [-14, -23]),
  ],
};

const GATEWAYS = [
  ['Pyro Gateway (Stanton)', 'Stanton Gateway (Pyro)'],
  ['Nyx Gateway (Stanton)', 'Stanton Gateway (Nyx)'],
  ['Nyx Gateway (Pyro)', 'Pyro Gateway (Nyx)'],
] as const;

/** Words where the provider has numbers, so no sample id can pass for a real one. */
export const sampleId = (kind: string, name: string): string =>
  `${kind}:${name
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/-$/, '')}`;

function terminalsAt(place: Place): [name: string, TerminalFacts][] {
  const facts = (shortName: string, service: TerminalFacts['service']): TerminalFacts => ({
    shortName,
    service,
    maxBoxScu: service !== 'commodity' ? null : place.site === 'outpost' ? 24 : 32,
    hasLoadingDock: service === 'commodity' && place.dock === true,
    hasLoadingService: service === 'commodity' && place.site !== 'outpost',
    hasFreightElevator: service === 'commodity' && place.elevator !== false,
  });
  const desk = place.desk ?? place.name;
  const others = { ...place.shops, ...(place.site !== 'outpost' && { Refuel: 'fuel' as const }) };
  return [
    [place.site === 'space' ? `Admin - ${desk}` : desk, facts(desk, 'commodity')],
    ...Object.entries(others).map(([shop, service]): [string, TerminalFacts] => [
      `${shop} - ${desk.replace(/^(TDD|CBD) /, '')}`,
      facts(service === 'fuel' ? `Refuel ${place.name}` : shop, service),
    ]),
  ];
}

/** Real places. A terminal's id is `sampleId('terminal', its short name)`. */
export function sampleLocations(): Location[] {
  const all = new Map<string, Location>();
  for (const [system, orbits] of Object.entries(SYSTEMS)) {
    const systemId = sampleId('system', system);
    const add = (location: Omit<Location, 'systemId'>) => {
      if (!all.has(location.id)) all.set(location.id, { ...location, systemId });
      return location.id;
    };
    add({ id: systemId, kind: 'system', name: system, parentId: null, orbitId: null });
    for (const orbit of orbits) {
      const orbitId = sampleId('orbit', orbit.name);
      const body = (kind: 'planet' | 'moon', name: string | undefined, parentId: string) =>
        name ? add({ id: sampleId(kind, name), kind, name, parentId, orbitId }) : parentId;
      for (const place of orbit.places) {
        const { name, site } = place;
        const parentId = body('moon', place.moon, body('planet', orbit.planet, systemId));
        const placeId = sampleId('station', name);
        add({ id: placeId, kind: 'station', name, parentId, orbitId, site });
        for (const [name, terminal] of terminalsAt(place)) {
          const id = sampleId('terminal', terminal.shortName);
          add({ id, kind: 'terminal', name, parentId: placeId, orbitId, terminal });
        }
      }
    }
  }
  return [...all.values()];
}

export function sampleTravel(): TravelTable {
  const ends = (from: string, to: string) => ({
    fromOrbitId: sampleId('orbit', from),
    toOrbitId: sampleId('orbit', to),
  });
  const between = (from: Orbit, to: Orbit) => ({
    ...ends(from.name, to.name),
    gm: Math.round(Math.hypot(from.at[0] - to.at[0], from.at[1] - to.at[1])),
  });
  return {
    distances: Object.values(SYSTEMS).flatMap((orbits) =>
      orbits.flatMap((from) => orbits.filter((to) => to !== from).map((to) => between(from, to))),
    ),
    gateways: GATEWAYS.map(([from, to]) => ends(from, to)),
    refuelTerminalIds: sampleLocations()
      .filter(({ terminal }) => terminal?.service === 'fuel')
      .map(({ id }) => id),
  };
}
