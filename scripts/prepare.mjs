// npm runs this when it installs the bridge from a git URL. pnpm runs it for no reason of ours.
import { execSync } from 'node:child_process';

// Passed on, it would make the workspace's own install a global one too.
const { npm_config_global: globally, ...env } = process.env;

if (globally && !env.npm_config_install_links) {
  // npm would link its temporary clone in place of the package, and then delete it.
  console.error('To install from git with -g, add --install-links.');
  process.exit(1);
}
if (!env.npm_config_user_agent?.startsWith('pnpm')) {
  execSync('npm run -s package:npm', { env, stdio: 'inherit' });
}
