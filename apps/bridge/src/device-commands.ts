import type { Devices } from './devices';
import { printable } from './log';
import { Problem } from './problem';

export function listDevices(devices: Devices): string {
  const rows = devices.all.map(
    ({ name, pairedAt }, index) =>
      `${index + 1}. ${printable(name)}, paired ${new Date(pairedAt).toLocaleDateString('sv')}`,
  );
  return rows.join('\n') || 'No device is paired.';
}

/** `typed` is a number from the list, a name, or "all". */
export function forgetDevices(devices: Devices, typed: string): string {
  const which = typed.trim().toLowerCase();
  const chosen = devices.all.filter(({ name }, index) =>
    ['all', String(index + 1), name.toLowerCase()].includes(which),
  );
  if (chosen.length === 0 || (chosen.length > 1 && which !== 'all')) {
    const count = chosen.length === 0 ? 'No device matches' : 'Several devices match';
    throw new Problem(`${count} "${typed.trim()}". Give its number.\n${listDevices(devices)}`);
  }
  devices.remove(chosen.map(({ id }) => id));
  return `Forgot ${chosen.map(({ name }) => printable(name)).join(', ')}.`;
}
