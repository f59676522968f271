import { printJson } from '../command';

const COMMANDS = ['routes', 'haul', 'scan', 'log'];

interface ReplayCommand {
  replay(args: string[]): Promise<unknown[]>;
}

await printJson(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  if (!COMMANDS.includes(name)) throw new Error(`Usage: replay ${COMMANDS.join('|')} ...`);
  const command: ReplayCommand = await import(`./${name}.ts`);
  return command.replay(args);
});
