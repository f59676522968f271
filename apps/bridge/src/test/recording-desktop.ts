/** A desktop that notes what it is sent, as "+x" and "-x". */
export function recordingDesktop() {
  const desktop = {
    sent: [],
    down: new Set(),
    byHand: [],
    inFront: true,
    locked: false,
    elevated: false,
    frontIsElevated: () => desktop.elevated,
    gameInFront: () => desktop.inFront,
    heldKeys: () => [...desktop.down, ...desktop.byHand],
    send(keys, down) {
      if (desktop.locked) return false;
      for (const key of keys) {
        desktop.sent.push(`${down ? '+' : '-'}${key}`);
        desktop.down[down ? 'add' : 'delete'](key);
      }
      return true;
    },
  };
  return desktop;
}
