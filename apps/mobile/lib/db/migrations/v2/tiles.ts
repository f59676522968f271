import type { MigrationStep } from '../../sql';

export const tilesSteps: MigrationStep[] = [];
