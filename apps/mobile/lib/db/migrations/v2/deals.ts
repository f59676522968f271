import type { MigrationStep } from '../../sql';

export const dealsSteps: MigrationStep[] = [];
