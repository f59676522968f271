import { z } from 'zod';

export const MAX_LEGS = 8;
export const LISTED_ROUTES = 25;

const off = z.boolean().default(false);
const noLimit = z.number().positive().nullable().default(null);
const noIds = z.array(z.string()).readonly().default([]);

/** An option that is left out takes its default, so choices stored before it existed still read. */
export const routeOptionsSchema = z.object({
  rankBy: z.enum(['profit', 'likely', 'profitPerHour']).default('profit'),
  /** Add further goods between the same two terminals. */
  fill: off,
  /** Round each load down to boxes that both terminals and the ship take. */
  wholeBoxes: z.boolean().default(true),

  /** The whole route takes no longer, with its loading and any empty hop. */
  maxMinutes: noLimit,
  /** Make the last sale inside this terminal, place, body or system. */
  endId: z.string().nullable().default(null),
  /** End where the route began. */
  loop: off,
  /** The ship may first fly empty to a better start nearby. */
  emptyFirstHop: off,

  legalOnly: off,
  sameSystem: off,
  /** No landing on a planet or moon. */
  stationsOnly: off,
  loadingServiceOnly: off,
  freightElevatorOnly: off,
  /** Sell only where demand is a current report, neither unknown nor an average. */
  reportedDemandOnly: off,
  maxPriceAgeHours: noLimit,
  /** Locations of any kind. No route trades inside one, or flies through a system among them. */
  avoidLocationIds: noIds,
  avoidCommodityIds: noIds,
});

export type RouteOptions = z.infer<typeof routeOptionsSchema>;

export const optionsOf = ({ options = {} }: { options?: Partial<RouteOptions> }): RouteOptions =>
  routeOptionsSchema.parse(options);

export const DEFAULT_ROUTE_OPTIONS = optionsOf({});

/** These keep a new player away from contraband, and out of the lawless systems. */
export const BEGINNER_FILTERS = ['legalOnly', 'sameSystem'] as const;

export const NEW_INSTALL_ROUTE_OPTIONS: RouteOptions = {
  ...DEFAULT_ROUTE_OPTIONS,
  ...Object.fromEntries(BEGINNER_FILTERS.map((name) => [name, true])),
};
