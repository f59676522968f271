// npm runs this when it installs the bridge from a git URL. pnpm runs it for no reason of ours.
import { execSync } from 'node:child_process';

if (!process.env.npm_config_user_agent?.startsWith('pnpm')) {
  // Under `npm install -g`, these would make the workspace's own install a global one too.
  const { npm_config_global, npm_config_location, ...env } = process.env;
  execSync('npm run -s package:npm', { env, stdio: 'inherit' });
}
