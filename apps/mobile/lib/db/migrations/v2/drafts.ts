import type { MigrationStep } from '../../sql';

export const draftsSteps: MigrationStep[] = [];
