// What the root package.json offers as its `bin` and `files`.
import { rmSync } from 'node:fs';
import { inSource } from './bundle';
import { writePackage } from './tarball';

const folder = inSource('../../../dist');
rmSync(folder, { recursive: true, force: true });
await writePackage(folder);
