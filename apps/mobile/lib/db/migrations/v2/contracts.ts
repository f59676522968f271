import type { MigrationStep } from '../../sql';

export const contractsSteps: MigrationStep[] = [];
