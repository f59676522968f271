import { replyBody, type ReplyFiles, type Row } from './provider-files';

export interface TestQuote {
  terminal: string;
  commodity: string;
  buy?: number;
  /** 1,000 unless given. */
  stock?: number;
  sell?: number;
  /** Not reported unless given. */
  demand?: number;
  /** Every size unless given. */
  boxes?: number[];
  /** Half an hour unless given. */
  ageHours?: number;
}

export interface TestTerminal {
  /** Stanton unless given. Pyro is joined to it by a gateway. */
  system?: 'Stanton' | 'Pyro';
  /** Each terminal has a place of its own name and a planet of its own, unless these are given. */
  place?: string;
  planet?: string;
  dock?: boolean;
  loadingService?: boolean;
  /** True unless given. */
  elevator?: boolean;
}

export interface TestMarket {
  quotes?: TestQuote[];
  /** Details of the terminals that quotes name, or further terminals. */
  terminals?: Record<string, TestTerminal>;
  illegal?: string[];
  /** The time that ages count back from. */
  now?: number;
}

const hull = (id: number, name: string, company_name: string, scu: number, more: Row): Row => ({
  id,
  name,
  company_name,
  scu,
  container_sizes: '1,2,4,8,16,24,32',
  ...more,
});

const HULLS = [
  hull(45, 'Constellation Andromeda', 'Roberts Space Industries', 96, { crew: '3,4' }),
  hull(35, 'C2 Hercules Starlifter', 'Crusader Industries', 696, { crew: '1,2' }),
  hull(52, 'Cutlass Black', 'Drake Interplanetary', 46, { crew: '1,3' }),
  hull(104, 'Hull C', 'MISC', 4608, { crew: '2,4', is_loading_dock: 1 }),
  hull(120, 'Merchantman', 'Banu', 2880, { crew: null, is_concept: 1 }),
  hull(60, 'Cyclone', 'Tumbril Land Systems', 1, { crew: '1,2', is_ground_vehicle: 1 }),
];

const USUAL_QUOTES: TestQuote[] = [
  { terminal: 'Baijini Point', commodity: 'Laranite', buy: 7000 },
  { terminal: 'Everus Harbor', commodity: 'Laranite', sell: 8500 },
  { terminal: 'Everus Harbor', commodity: 'Iron', buy: 2000 },
  { terminal: 'Port Tressler', commodity: 'Iron', sell: 2600 },
];

const SYSTEMS = { Stanton: 68, Pyro: 64 };
const GATEWAY_ORBITS = { Stanton: 360, Pyro: 398 };
const QUANTUM_FUEL = 87;

/** Numbers names from 1, in the order they are first asked for. */
function numbering() {
  const names: string[] = [];
  const of = (name: string) => names.indexOf(name) + 1 || names.push(name);
  return Object.assign(of, { names });
}

/**
 * A market of a test's own, in the provider's format. Terminals and commodities are numbered from
 * 1 in the order that the quotes name them, orbits are 20 Gm apart, and every terminal sells fuel.
 * The hulls are a Constellation Andromeda (96 SCU), C2 Hercules Starlifter (696), Cutlass Black
 * (46), Hull C (needs a dock), Merchantman (concept) and Cyclone (ground vehicle).
 */
export function smallMarket(market: TestMarket = {}): ReplyFiles {
  const { quotes = USUAL_QUOTES, terminals = {}, illegal = [], now = Date.now() } = market;
  const [terminalId, goodId, placeId, planetId] = [
    numbering(),
    numbering(),
    numbering(),
    numbering(),
  ];
  const secondsAgo = (hours: number) => Math.floor(now / 1000 - hours * 3600);

  const prices = quotes.map((quote) => ({
    id_terminal: terminalId(quote.terminal),
    id_commodity: goodId(quote.commodity),
    price_buy: quote.buy ?? 0,
    price_sell: quote.sell ?? 0,
    scu_buy: quote.buy ? (quote.stock ?? 1000) : 0,
    scu_sell: quote.demand ?? 0,
    status_sell: quote.demand === 0 ? 7 : 1,
    container_sizes: quote.boxes?.join() ?? '1,2,4,8,16,24,32',
    date_modified: secondsAgo(quote.ageHours ?? 0.5),
  }));
  Object.keys(terminals).forEach((name) => terminalId(name));
  const terminalRows = terminalId.names.map((name) => {
    const { system = 'Stanton', place = name, dock, ...details } = terminals[name] ?? {};
    const planet = details.planet ?? `Planet ${placeId(place)}`;
    return {
      id: terminalId(name),
      name,
      type: 'commodity',
      is_available_live: 1,
      has_loading_dock: dock ? 1 : 0,
      is_auto_load: details.loadingService ? 1 : 0,
      has_freight_elevator: details.elevator === false ? 0 : 1,
      max_container_size: 32,
      id_star_system: SYSTEMS[system],
      star_system_name: system,
      id_planet: planetId(planet),
      planet_name: planet,
      id_orbit: planetId(planet),
      id_space_station: placeId(place),
      space_station_name: place,
    };
  });
  const distances = (['Stanton', 'Pyro'] as const).flatMap((name) => {
    const system = SYSTEMS[name];
    const here = terminalRows.filter((row) => row.id_star_system === system);
    const orbits = [...new Set(here.map((row) => row.id_orbit)), GATEWAY_ORBITS[name]];
    return orbits.flatMap((from) =>
      orbits.map((to) => ({
        id_star_system_origin: system,
        id_star_system_destination: system,
        id_orbit_origin: from,
        id_orbit_destination: to,
        distance: from === to ? '0' : '20',
      })),
    );
  });
  const sale = { id_terminal: 1, date_modified: secondsAgo(2) };
  const closed = [{ id: 999, name: 'Not in the game', is_available_live: 0 }];
  const lists: Record<string, unknown[]> = {
    terminals: terminalRows,
    moons: closed,
    space_stations: closed,
    cities: closed,
    outposts: closed,
    commodities: goodId.names.map((name) => ({
      id: goodId(name),
      name,
      is_illegal: illegal.includes(name) ? 1 : 0,
    })),
    commodities_prices_all: prices,
    vehicles: HULLS,
    orbits_distances: distances,
    jump_points: [
      { id_orbit_origin: GATEWAY_ORBITS.Stanton, id_orbit_destination: GATEWAY_ORBITS.Pyro },
    ],
    fuel_prices_all: terminalRows.map(({ id }) => ({
      id_terminal: id,
      id_commodity: QUANTUM_FUEL,
      commodity_name: 'Quantum Fuel',
      date_modified: sale.date_modified,
      price_buy: 1000,
    })),
    items: [
      { id: 1, id_category: 22, name: 'Atlas', company_name: 'RSI', size: '1' },
      { id: 2, id_category: 22, name: 'XL-1', company_name: 'Wei-Tek', size: '2' },
    ],
    items_prices_all: [
      { ...sale, id_item: 1, item_name: 'Atlas', id_category: 22, price_buy: 42_000 },
    ],
    vehicles_purchases_prices_all: [{ ...sale, id_vehicle: 52, price_buy: 2_000_000 }],
    vehicles_rentals_prices_all: [{ ...sale, id_vehicle: 52, price_rent: 50_000 }],
    commodities_raw_prices_all: [{ ...sale, commodity_name: 'Gold (Ore)', price_sell: 9000 }],
  };
  return (resource) => lists[resource] && replyBody(lists[resource]);
}
