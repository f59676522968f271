import { z } from 'zod';
import { optionalAmount, requiredAmount } from './amount';

export const CONTRACT_STATUSES = ['accepted', 'inProgress', 'done', 'abandoned'] as const;
export const CONTRACT_SOURCES = ['camera', 'photo', 'manual', 'log'] as const;
export const STOP_KINDS = ['pickup', 'drop'] as const;

export type ContractStatus = (typeof CONTRACT_STATUSES)[number];
export type ContractSource = (typeof CONTRACT_SOURCES)[number];
export type StopKind = (typeof STOP_KINDS)[number];

export const MAX_BOXES = 999;
export const MAX_SCU_PER_BOX = 100_000;
export const MAX_NAME_LENGTH = 120;
export const MAX_CONTRACT_STOPS = 100;

export interface Contract {
  id: string;
  /** Empty when the user gave none. */
  title: string;
  payout: number;
  status: ContractStatus;
  source: ContractSource;
  /** The log's key for this contract, if it came from there. */
  mission: string | null;
  /** The largest box that the contract's letter names, in SCU. */
  maxBoxScu: number | null;
  createdAt: number;
  /** Null unless it is done, and for one that was done before this was recorded. */
  finishedAt: number | null;
}

export interface ContractStop {
  id: string;
  contractId: string;
  /** Stops with one number form a load: a Deliver line with its Collect lines. Counts from 0. */
  load: number;
  /** The stop's position in its contract. */
  order: number;
  kind: StopKind;
  /** Null for a place that was not in the cache, which is then known by its name alone. */
  locationId: string | null;
  locationName: string;
  /** The planet, moon or city where the contract says that such a place is. */
  bodyName: string | null;
  commodityId: string | null;
  /** Empty when the user gave none. */
  commodityName: string;
  boxes: number;
  scuPerBox: number;
  /** The amount is a proposed share of a load whose split between pickups the game hides. */
  estimated: boolean;
  done: boolean;
  /** Its turn among the stops ticked on the present haul. Null if undone, or cleared from it. */
  turn: number | null;
}

export interface ContractWithStops extends Contract {
  stops: readonly ContractStop[];
}

const nameField = z
  .string()
  .transform((typed) => typed.replace(/\s+/g, ' ').trim())
  .pipe(z.string().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`));

/** A reason to check a field. It stands for as long as the field holds the text that was read. */
const doubtField = z.object({ read: z.string(), reason: z.string() }).nullable();

export const stopFormSchema = z.object({
  /** The saved stop that is being edited, so that it keeps its tick. */
  stopId: z.string().nullable(),
  kind: z.enum(STOP_KINDS),
  locationId: z.string().nullable(),
  locationName: nameField.pipe(z.string().min(1, 'Enter a location.')),
  bodyName: nameField.nullable().default(null),
  boxes: requiredAmount({ whole: true, min: 1, max: MAX_BOXES }),
  scuPerBox: requiredAmount({ whole: false, min: 0.001, max: MAX_SCU_PER_BOX }),
  /** A pickup whose amount nobody has typed, and which so follows what its load delivers. */
  proposed: z.boolean(),
  locationDoubt: doubtField,
  boxesDoubt: doubtField,
});

const loadFormSchema = z.object({
  commodityId: z.string().nullable(),
  commodityName: nameField,
  commodityDoubt: doubtField,
  stops: z.array(stopFormSchema).min(1, 'Add a stop.'),
});

export const contractFormSchema = z.object({
  title: nameField,
  titleDoubt: doubtField,
  payout: requiredAmount({ whole: true, min: 0 }),
  payoutDoubt: doubtField,
  maxBoxScu: optionalAmount({ whole: true, min: 1, max: 32 }).default(null),
  loads: z
    .array(loadFormSchema)
    .min(1, 'Add a load.')
    .refine(
      (loads) => loads.reduce((sum, { stops }) => sum + stops.length, 0) <= MAX_CONTRACT_STOPS,
      `A contract can have at most ${MAX_CONTRACT_STOPS} stops.`,
    ),
});

/** The review form as typed. */
export type ContractForm = z.input<typeof contractFormSchema>;
export type LoadForm = ContractForm['loads'][number];
export type StopForm = LoadForm['stops'][number];

/** The review form once it is valid. */
export type ContractEntry = z.output<typeof contractFormSchema>;

export type Doubt = z.input<typeof doubtField>;
