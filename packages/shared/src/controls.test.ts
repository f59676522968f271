import { expect, it } from 'vitest';
import {
  KEY_NAMES,
  combinationSchema,
  combinationText,
  keyLabel,
  tileDraftSchema,
} from './controls';

it('writes a combination with its modifiers first', () => {
  expect(combinationText(['y', 'ralt'])).toBe('Right Alt + Y');
  expect(combinationText(['np_5', 'lshift', 'rctrl'])).toBe('Right Ctrl + Left Shift + Num 5');
  expect(new Set(KEY_NAMES.map(keyLabel)).size).toBe(KEY_NAMES.length);
});

it('keeps a held key before the one that it is held for', () => {
  expect(combinationText(combinationSchema.parse(['f4', 'a', 'lshift']))).toBe(
    'Left Shift + F4 + A',
  );
});

it.each([
  [[], 'Choose a key'],
  [['lwin'], 'cannot be sent'],
  [['a', 'b', 'c'], 'Choose one key'],
  [['lalt', 'lalt'], 'each key once'],
  [['lalt', 'ralt', 'lctrl', 'rctrl', 'a'], 'at most 4'],
  [['f4', 'ralt'], 'Right Alt + F4 would close the game'],
  [['f4', 'np_1', 'lalt'], 'close the game'],
  [['lalt', 'lshift', 'tab'], 'another window'],
  [['lctrl', 'lshift', 'escape'], 'Task Manager'],
  [['rctrl', 'lalt', 'delete'], 'security screen'],
])('refuses %j', (keys, message) => {
  expect(combinationSchema.safeParse(keys).error.issues[0].message).toContain(message);
});

it('takes a lone modifier, and trims the label', () => {
  const draft = { label: ' Boost ', keys: ['lshift'], mode: 'hold' };
  expect(tileDraftSchema.parse(draft)).toEqual({ ...draft, label: 'Boost' });
});
