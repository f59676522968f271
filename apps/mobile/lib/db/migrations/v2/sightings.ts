import type { MigrationStep } from '../../sql';

export const sightingsSteps: MigrationStep[] = [];
