import * as z from 'zod';

/**
 * Every key that a tile may press, by the game's own name for it. A name is a position on a US
 * keyboard, not a character. The Windows keys, Pause, Print Screen and Num Lock are left out.
 */
// prettier-ignore
export const KEY_GROUPS = {
  Modifiers: ['lctrl', 'rctrl', 'lalt', 'ralt', 'lshift', 'rshift'],
  Letters: [
    'a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i', 'j', 'k', 'l', 'm',
    'n', 'o', 'p', 'q', 'r', 's', 't', 'u', 'v', 'w', 'x', 'y', 'z',
  ],
  Digits: ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'],
  Function: [
    'f1', 'f2', 'f3', 'f4', 'f5', 'f6', 'f7', 'f8', 'f9', 'f10', 'f11', 'f12', 'f13', 'f14', 'f15',
  ],
  Editing: ['escape', 'tab', 'capslock', 'space', 'enter', 'backspace', 'insert', 'delete'],
  Navigation: ['up', 'down', 'left', 'right', 'home', 'end', 'pgup', 'pgdn'],
  Symbols: [
    'grave', 'minus', 'equals', 'lbracket', 'rbracket', 'backslash',
    'semicolon', 'apostrophe', 'comma', 'period', 'slash',
  ],
  'Number pad': [
    'np_0', 'np_1', 'np_2', 'np_3', 'np_4', 'np_5', 'np_6', 'np_7', 'np_8', 'np_9',
    'np_period', 'np_add', 'np_subtract', 'np_multiply', 'np_divide', 'np_enter',
  ],
} as const;

export type KeyGroup = keyof typeof KEY_GROUPS;
export type KeyName = (typeof KEY_GROUPS)[KeyGroup][number];
export const KEY_NAMES: readonly KeyName[] = Object.values(KEY_GROUPS).flat();

// prettier-ignore
const LABELS: Partial<Record<KeyName, string>> = {
  lctrl: 'Left Ctrl', rctrl: 'Right Ctrl', lalt: 'Left Alt', ralt: 'Right Alt',
  lshift: 'Left Shift', rshift: 'Right Shift',
  escape: 'Esc', capslock: 'Caps Lock', pgup: 'Page Up', pgdn: 'Page Down',
  grave: '`', minus: '-', equals: '=', lbracket: '[', rbracket: ']', backslash: '\\',
  semicolon: ';', apostrophe: "'", comma: ',', period: '.', slash: '/',
  np_period: 'Num .', np_add: 'Num +', np_subtract: 'Num -', np_multiply: 'Num *',
  np_divide: 'Num /', np_enter: 'Num Enter',
};

export const keyLabel = (key: KeyName): string =>
  LABELS[key] ?? key.replace('np_', 'Num ').replace(/^./, (first) => first.toUpperCase());

const MODIFIERS: readonly KeyName[] = KEY_GROUPS.Modifiers;
export const isModifier = (key: KeyName): boolean => MODIFIERS.includes(key);

/** The keys of a combination other than Ctrl, Alt and Shift. */
export const plainKeys = (keys: readonly KeyName[]): KeyName[] =>
  keys.filter((key) => !isModifier(key));

/** Of two plain keys, the first is held while the second is pressed, as F4 is in F4 + Num 1. */
export const hasHeldKey = (keys: readonly KeyName[]): boolean => plainKeys(keys).length > 1;

/** A combination in the order it is pressed and written: Ctrl, Alt, Shift, then the rest as given. */
export const orderKeys = (keys: readonly KeyName[]): KeyName[] => [
  ...new Set([...MODIFIERS.filter((key) => keys.includes(key)), ...keys]),
];

/** "Right Alt + Y" */
export const combinationText = (keys: readonly KeyName[]): string =>
  orderKeys(keys).map(keyLabel).join(' + ');

/** "Right Alt + Y twice" */
export const strokeText = (stroke: { keys: readonly KeyName[]; doubleTap?: boolean }): string =>
  combinationText(stroke.keys) + (stroke.doubleTap ? ' twice' : '');

export const sameKeys = (a: readonly KeyName[], b: readonly KeyName[]): boolean =>
  a.every((key) => b.includes(key)) && b.every((key) => a.includes(key));

const CTRL: KeyName[] = ['lctrl', 'rctrl'];
const ALT: KeyName[] = ['lalt', 'ralt'];

/** Shortcuts that the system takes before the game sees them. Each part lists its alternatives. */
const SYSTEM_CHORDS: { parts: (readonly KeyName[])[]; effect: string }[] = [
  { parts: [CTRL, ALT, ['delete', 'np_period']], effect: 'open the security screen' },
  { parts: [CTRL, ALT, [...KEY_GROUPS.Function, 'backspace']], effect: 'leave the desktop' },
  { parts: [ALT, ['f4']], effect: 'close the game' },
  { parts: [ALT, ['tab', 'escape']], effect: 'switch to another window' },
  { parts: [ALT, ['space']], effect: 'open the window menu' },
  { parts: [CTRL, ['escape']], effect: 'open the Start menu or Task Manager' },
];

/** What these keys would do to the PC itself ("close the game"), or null. No tile may press them. */
export const systemEffect = (keys: readonly KeyName[]): string | null =>
  SYSTEM_CHORDS.find(({ parts }) => parts.every((part) => part.some((key) => keys.includes(key))))
    ?.effect ?? null;

/** Game actions that cost a ship or its cargo, with their default keys. */
export const DANGEROUS_ACTIONS: readonly { action: string; keys: KeyName[]; effect: string }[] = [
  { action: 'seat_general/v_eject', keys: ['ralt', 'y'], effect: 'eject' },
  { action: 'seat_general/v_emergency_exit', keys: ['lshift', 'u'], effect: 'leave the seat' },
  { action: 'spaceship_general/v_self_destruct', keys: ['backspace'], effect: 'self-destruct' },
  {
    action: 'spaceship_mining/v_jettison_volatile_cargo',
    keys: ['lalt', 'j'],
    effect: 'jettison cargo',
  },
];

export const MAX_TILES = 150;
export const MAX_LABEL_LENGTH = 32;
const MAX_KEYS = 4;

/** How long the PC keeps a tap down, to outlast the game's 0, 0.25, 0.5 and 1.5 s thresholds. */
export const PRESS_MS = { short: 60, delayed: 400, medium: 650, long: 1650 } as const;

export const keyNameSchema = z.enum(KEY_NAMES, { error: 'That key cannot be sent.' });

function combinationFault(keys: KeyName[]): string | null {
  if (keys.length > MAX_KEYS) return `Choose at most ${MAX_KEYS} keys.`;
  if (new Set(keys).size < keys.length) return 'Choose each key once.';
  if (plainKeys(keys).length > 2) {
    return 'Choose one key, with Ctrl, Alt, Shift or one other held if you like.';
  }
  const effect = systemEffect(keys);
  return effect && `${combinationText(keys)} would ${effect}. Choose other keys.`;
}

/** Empty stands for an action that has no key yet. */
export const optionalCombinationSchema = z.array(keyNameSchema).superRefine((keys, context) => {
  const message = combinationFault(keys);
  if (message) context.addIssue({ code: 'custom', message });
});

export const combinationSchema = optionalCombinationSchema.refine(
  (keys) => keys.length > 0,
  'Choose a key.',
);

export const tileModeSchema = z.enum(['tap', 'hold']);
export type TileMode = z.infer<typeof tileModeSchema>;

export const controlTileSchema = z.object({
  id: z.string().regex(/^[\w.:/-]{1,64}$/),
  label: z
    .string()
    .trim()
    .min(1, 'Give the tile a label.')
    .max(MAX_LABEL_LENGTH, `Keep the label to ${MAX_LABEL_LENGTH} characters.`),
  keys: optionalCombinationSchema,
  mode: tileModeSchema,
  /** The length of a tap. A hold ignores it. */
  pressMs: z.int().min(PRESS_MS.short).max(PRESS_MS.long),
  /** A short tap of the last key comes before the tap or hold. */
  doubleTap: z.boolean(),
  order: z.int().min(0),
  hidden: z.boolean(),
  builtIn: z.boolean(),
});

/** What the player enters for a new tile. */
export const tileDraftSchema = controlTileSchema
  .pick({ label: true, mode: true })
  .extend({ keys: combinationSchema });

/** A game action as "action map/action": the same action name occurs in several maps. */
export const actionIdSchema = z.string().regex(/^[\w-]{1,60}\/[\w-]{1,80}$/);

/** One of the player's changes to the game's keyboard defaults, read from actionmaps.xml. */
export const bindingSchema = z.object({
  action: actionIdSchema,
  /** Empty when `problem` is set. Do not fall back to the default key. */
  keys: optionalCombinationSchema,
  /** Cleared by the player, or bound to something no tile can send, such as a mouse button. */
  problem: z.enum(['unbound', 'unsendable']).nullable(),
  /** Set when the player also changed how the key must be pressed. */
  activation: controlTileSchema.pick({ mode: true, pressMs: true }).nullable(),
  doubleTap: z.literal(true).optional(),
});
export type Binding = z.infer<typeof bindingSchema>;

export const bindingsReportSchema = z.discriminatedUnion('status', [
  /** An action that is not listed has its default key. */
  z.object({ status: z.literal('read'), bindings: z.array(bindingSchema).max(MAX_TILES) }),
  z.object({ status: z.literal('not-found') }),
  z.object({ status: z.literal('unreadable'), reason: z.string().max(300) }),
]);
export type BindingsReport = z.infer<typeof bindingsReportSchema>;
