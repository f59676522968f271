import type { MigrationStep } from '../../sql';

export const journalSteps: MigrationStep[] = [];
