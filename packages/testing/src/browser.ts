import { join } from 'node:path';
import which from 'which';
import { projectRoot } from './needs';

export const DEVICES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** The browser named by CHROMIUM_PATH, or else the first one on PATH. */
export const chromiumPath = (): string | undefined =>
  process.env.CHROMIUM_PATH ??
  COMMANDS.map((command) => which.sync(command, { nothrow: true })).find((path) => path !== null);

/** Chromium finds any `.local` name on loopback, and treats it as it would a PC on the network. */
export const PC_NAME = 'gaming-pc.local';

/** No other name resolves, so a request that a test fails to route cannot reach the real provider. */
const LOOPBACK_ONLY =
  '--host-resolver-rules=MAP *.local 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost';

export const chromiumLaunch = () => ({
  executablePath: chromiumPath(),
  args: ['--disable-quic', LOOPBACK_ONLY],
});

export const WEB_BUILD = join(projectRoot, 'apps', 'mobile', 'dist', 'web');
