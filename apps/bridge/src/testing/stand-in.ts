import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import which from 'which';
import { inSource } from '../packaging/bundle';

export const installed = (program: string): boolean =>
  process.platform === 'linux' && which.sync(program, { nothrow: true }) !== null;

/** A display of its own, so that real keys reach nothing of the developer's. */
export async function startDisplay() {
  const server = spawn('Xvfb', ['-displayfd', '3', '-nolisten', 'tcp', '-noreset'], {
    stdio: ['ignore', 'ignore', 'ignore', 'pipe'],
  });
  process.once('exit', () => server.kill());
  const [number] = await once(createInterface({ input: server.stdio[3] as Readable }), 'line');
  return { env: { ...process.env, DISPLAY: `:${number}` }, stop: () => void server.kill() };
}

/** Starts `window-program.ts` by the given command, and puts it in front. */
export async function openStandIn(command: string[], program: string, env: NodeJS.ProcessEnv) {
  const server = createServer({ noDelay: true }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  spawn(command[0]!, [...command.slice(1), String(port), program], { env, stdio: 'ignore' });
  const [socket] = (await once(server, 'connection')) as [Socket];
  server.close();

  /** What reached the window: "down 15", "up 15". Each is also an event of `seen`. */
  const keys: string[] = [];
  const seen = new EventEmitter();
  createInterface({ input: socket })
    .on('error', () => undefined)
    .on('line', (line) => {
      if (line !== 'done') keys.push(line);
      seen.emit(line);
    });
  const ask = (line: string) => {
    socket.write(`${line}\n`);
    return once(seen, 'done');
  };
  await ask('front');

  return {
    keys,
    seen,
    toFront: () => ask('front'),
    byHand: (direction: 'down' | 'up', key: 'lshift' | 'np_9') => ask(`${direction} ${key}`),
    toggleNumLock: () => ask('numlock'),
    close: () => void socket.destroy(),
  };
}

export const openX11StandIn = (program: string, env: NodeJS.ProcessEnv) =>
  openStandIn(
    [process.execPath, '--import', 'tsx', inSource('testing/window-program.ts')],
    program,
    env,
  );
