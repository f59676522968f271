import { expect, it } from 'vitest';
import { heldKeysBy } from './virtual-keys';

const VK = { pageUp: 0x21, numpad9: 0x69, leftCtrl: 0xa2, rightAlt: 0xa5 };

it.each([
  ['Num 9 with NumLock on', [VK.numpad9], [], ['np_9']],
  ['Num 9 with NumLock off, or Page Up', [VK.pageUp], [], ['np_9', 'pgup']],
  ['our own Num 9 with NumLock off', [VK.pageUp], ['np_9'], ['np_9']],
  ['our own Page Up', [VK.pageUp], ['pgup'], ['pgup']],
  ['Page Up beside our Num 9', [VK.pageUp, VK.numpad9], ['np_9'], ['np_9', 'pgup']],
  ['AltGr', [VK.leftCtrl, VK.rightAlt], [], ['ralt']],
])('reads %s', (_what, down, ours, held) => {
  const state = {
    inLayout: (scanCode) => ((scanCode & 0xff) === 0x49 ? VK.pageUp : 0),
    isDown: (virtualKey) => down.includes(virtualKey),
  };
  expect(heldKeysBy(state, new Set(ours))).toEqual(held);
});
