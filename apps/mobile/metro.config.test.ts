import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

// Metro tries `.web.ts`, `.ts`, `.web.tsx`, `.tsx` in turn, so a `.ts` file hides a `.web.tsx` twin.
test('each web twin has the extension of the file that it replaces', () => {
  const twins = ['app', 'components', 'lib']
    .map((folder) => join(__dirname, folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((file) => file.includes('.web.'));
  expect(twins).not.toEqual([]);
  expect(twins.filter((file) => !existsSync(file.replace('.web.', '.')))).toEqual([]);
});
