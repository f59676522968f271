import {
  MAX_TILES,
  actionIdSchema,
  bindingsReportSchema,
  combinationSchema,
  controlTileSchema,
  keyNameSchema,
} from '@companion/shared/controls';
import { journalCursorSchema, journalUpdateSchema } from '@companion/shared/journal';
import * as z from 'zod';
import { chunkSchema, fileReplySchema, fileRequestSchema } from './file-messages';
import { MAX_NAME_LENGTH } from './limits';

const hex = (bytes: number) => z.string().regex(new RegExp(`^[0-9a-f]{${2 * bytes}}$`));
const message = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

/** A list without the items that this version does not know. */
const knownItems = <Item>(item: z.ZodType<Item>, most: number) =>
  z
    .array(z.unknown())
    .max(most)
    .transform((items) => items.flatMap((each): Item | [] => item.safeParse(each).data ?? []));

export const deviceIdSchema = hex(8);
export const secretSchema = hex(32);

/** Every later version must keep this much of the first frame, so that a mismatch can be named. */
export const versionedSchema = z.object({ version: z.int() });

/** Text frames from the app, before there is a key. */
export const appGreetingSchema = z.discriminatedUnion('type', [
  message('pair', { version: z.int(), session: hex(16), share: hex(32) }),
  message('prove', { tag: hex(32) }),
  message('connect', { version: z.int(), device: deviceIdSchema, noise: hex(48) }),
]);
export type AppGreeting = z.infer<typeof appGreetingSchema>;

const rejectionSchema = z.discriminatedUnion('cause', [
  z.object({ cause: z.literal('wrong-code'), triesLeft: z.int().min(1) }),
  z.object({ cause: z.literal('locked'), secondsLeft: z.int().min(1).max(3600) }),
  z.object({ cause: z.literal('version'), bridgeVersion: z.int() }),
  z.object({ cause: z.enum(['pairing-closed', 'forgotten', 'not-saved']) }),
]);
export type Rejection = z.infer<typeof rejectionSchema>;

/** Text frames from the bridge, before there is a key. */
export const bridgeGreetingSchema = z.discriminatedUnion('type', [
  message('share', { share: hex(32) }),
  message('paired', { tag: hex(32) }),
  message('accept', { noise: hex(48) }),
  message('reject', { rejection: rejectionSchema }),
]);
export type BridgeGreeting = z.infer<typeof bridgeGreetingSchema>;

export const liveTileSchema = controlTileSchema
  .pick({ id: true, label: true, mode: true, pressMs: true })
  .extend({ keys: combinationSchema, doubleTap: z.boolean().optional() });
/** A tile as the bridge knows it. */
export type LiveTile = z.infer<typeof liveTileSchema>;

const pressId = z.int().min(0);
const requestId = z.int().min(0);
const name = z.string().max(MAX_NAME_LENGTH);
/** The sender's `FEATURES`. */
const understands = z.array(z.string()).readonly().default([]);

/** Encrypted messages from the app. */
export const appMessageSchema = z.discriminatedUnion('type', [
  message('hello', {
    name,
    understands,
    actions: z.array(actionIdSchema).max(MAX_TILES),
    /** The host that the app was loaded from, when it is a page that the bridge served. */
    servedFrom: z.string().max(255).nullable().default(null),
  }),
  message('tiles', { tiles: knownItems(liveTileSchema, MAX_TILES) }),
  message('press', {
    id: pressId,
    tileId: liveTileSchema.shape.id,
    keys: z.array(keyNameSchema).max(8),
    mode: liveTileSchema.shape.mode,
    /** The moment of the touch, on the bridge's clock. */
    at: z.number(),
  }),
  message('release', { id: pressId }),
  /** Ends every hold. Only the first release's app sends it. */
  message('release-all', {}),
  message('ping', { sentAt: z.number() }),
  message('follow-journal', { cursor: journalCursorSchema.nullable() }),
  message('file-request', { id: requestId, request: fileRequestSchema, chunk: chunkSchema }),
  message('unpair', {}),
]);
export type AppMessage = z.infer<typeof appMessageSchema>;
export type HelloMessage = Extract<AppMessage, { type: 'hello' }>;
export type FileRequestMessage = Extract<AppMessage, { type: 'file-request' }>;
export type PressMessage = Extract<AppMessage, { type: 'press' }>;

const refusalSchema = z.discriminatedUnion('cause', [
  z.object({
    cause: z.enum(['unknown-tile', 'late', 'game-not-in-front', 'elevated', 'not-sent', 'other']),
  }),
  /** Another tile is down, and one's modifier would alter the other's key. */
  z.object({ cause: z.literal('busy'), label: liveTileSchema.shape.label }),
  /** With the keys that are already `held` on the PC, the tile would have this `effect`. */
  z.object({
    cause: z.literal('dangerous'),
    held: z.array(keyNameSchema).max(128),
    effect: z.string().max(80),
  }),
]);
export type BridgeRefusal = z.infer<typeof refusalSchema>;

const holdEndSchema = z.enum([
  'silence',
  'game-not-in-front',
  'too-long',
  'dangerous',
  'changed',
  'other',
]);
export type BridgeHoldEnd = z.infer<typeof holdEndSchema>;

/** Null when the bridge does not look: in a dry run, or when told to send to any window. */
const gameInFront = z.boolean().nullable();

/** Encrypted messages from the bridge. */
export const bridgeMessageSchema = z.discriminatedUnion('type', [
  message('welcome', { name, understands, dryRun: z.boolean(), clock: z.number(), gameInFront }),
  message('pong', { sentAt: z.number(), clock: z.number(), gameInFront }),
  message('pressed', { id: pressId }),
  message('refused', { id: pressId, refusal: refusalSchema.catch({ cause: 'other' }) }),
  message('hold-ended', { id: pressId, cause: holdEndSchema.catch('other') }),
  message('bindings', { report: bindingsReportSchema }),
  message('journal', { update: journalUpdateSchema }),
  message('file-reply', { id: requestId, ...fileReplySchema.shape }),
]);
export type BridgeMessage = z.infer<typeof bridgeMessageSchema>;

/** The message that the text holds, or null. */
export function readMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.safeParse(JSON.parse(text)).data ?? null;
  } catch {
    return null;
  }
}
