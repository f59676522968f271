import type { MigrationStep } from '../../sql';

export const tilesSteps: MigrationStep[] = [
  'ALTER TABLE tiles ADD COLUMN double_tap INTEGER NOT NULL DEFAULT 0 CHECK (double_tap IN (0, 1));',
];
