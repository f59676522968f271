import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { projectRoot } from '@companion/testing/needs';

const PATIENCE_MS = 45_000;
const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'apps/bridge/src/main.ts'];

export interface LaunchOptions {
  /** Added to the command line. With `--demo` among them, no log file is given. */
  args?: string[];
  /** The program and its first arguments. By default, the source. */
  command?: string[];
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** False sends real keys, so give it a display of its own. */
  dryRun?: boolean;
}

/** Polls until `look` gives something, and returns that. */
export async function eventually<Found>(
  look: () => Found | null | undefined | false,
  what: () => string,
): Promise<Found> {
  for (const began = Date.now(); Date.now() - began < PATIENCE_MS; await sleep(10)) {
    const found = look();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what()}`);
}

/** The real bridge as a process on loopback, with a config and a game folder of its own. */
export class BridgeProcess {
  readonly host = '127.0.0.1';
  port = 0;
  /** Stands for the game's channel folder. */
  readonly folder = mkdtempSync(join(tmpdir(), 'bridge-'));
  /** An empty Game.log that the bridge follows. Append lines to it. */
  readonly logPath = join(this.folder, 'Game.log');
  readonly configPath = join(this.folder, 'config.json');
  // A file rather than a pipe, which Node cannot write to under Wine.
  private readonly outputPath = join(this.folder, 'output.txt');
  private child?: ChildProcess;

  private constructor(private readonly options: LaunchOptions) {
    writeFileSync(this.logPath, '');
    writeFileSync(this.outputPath, '');
  }

  static async start(options: LaunchOptions = {}): Promise<BridgeProcess> {
    const bridge = new BridgeProcess(options);
    try {
      await bridge.restart();
    } catch (error) {
      await bridge.stop();
      throw error;
    }
    return bridge;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Everything that it has printed, over all restarts. */
  output(): string {
    return readFileSync(this.outputPath, 'utf8');
  }

  /** The pairing code that it showed last. */
  get code(): string {
    return [...this.output().matchAll(/Pairing code: (\d{6})/g)].at(-1)?.[1] ?? '';
  }

  /** Waits for the text to be printed, at or after the position `from` in the output. */
  waitFor(text: string, from = 0): Promise<true> {
    return eventually(
      () => {
        const running = this.running();
        if (this.output().includes(text, from)) return true;
        if (!running) throw new Error(`The bridge exited:\n${this.output()}`);
        return null;
      },
      () => `"${text}" in:\n${this.output()}`,
    );
  }

  /** Types a command in its window, and waits for `reply`. */
  async type(command: string, reply: string): Promise<void> {
    const from = this.output().length;
    this.child?.stdin?.write(`${command}\n`);
    await this.waitFor(reply, from);
  }

  async openPairing(): Promise<string> {
    await this.type('pair', 'Pairing code');
    return this.code;
  }

  async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (!this.child || !this.running()) return;
    this.child.kill(signal);
    await once(this.child, 'exit');
  }

  /** Starts it again with the same config, log and port. */
  async restart(): Promise<void> {
    await this.kill();
    const {
      args = [],
      command = FROM_SOURCE,
      cwd = projectRoot,
      env,
      dryRun = true,
    } = this.options;
    const from = this.output().length;
    const output = openSync(this.outputPath, 'a');
    this.child = spawn(
      command[0]!,
      [
        ...command.slice(1),
        ...['--host', this.host, '--port', String(this.port), '--config', this.configPath],
        ...(args.includes('--demo') ? [] : ['--log', this.logPath]),
        ...(dryRun ? ['--dry-run'] : []),
        ...args,
      ],
      { cwd, env, stdio: [command[0] === 'wine' ? 'ignore' : 'pipe', output, output] },
    );
    closeSync(output);
    await this.waitFor('Ready.', from);
    this.port = Number(/Port: (\d+)/.exec(this.output().slice(from))?.[1]);
  }

  async stop(): Promise<void> {
    await this.kill();
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 5 });
  }

  private running(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }
}
