// The process that `watchdog.ts` starts. Each line of its input names the keys that are down.
import { readSync } from 'node:fs';
import type { KeyName } from '@companion/shared/controls';
import { systemDesktop } from './system-desktop';

/** Blocks until the bridge is gone. Windows may report that as a broken pipe. */
function lastLine(): string {
  const buffer = Buffer.alloc(1024);
  let lines = ['', ''];
  try {
    for (let length = readSync(0, buffer); length > 0; length = readSync(0, buffer)) {
      lines = (lines.join('\n') + buffer.toString('latin1', 0, length)).split('\n').slice(-2);
    }
  } catch {
    // What was read before the pipe broke still holds.
  }
  return lines[0]!;
}

void systemDesktop().then((desktop) => {
  const keys = lastLine().split(' ').filter(Boolean) as KeyName[];
  if (keys.length > 0) desktop.send(keys.reverse(), false);
  process.exit();
});
