import type { MigrationStep } from '../../sql';

/** Format 1 kept only the ids of answered events, which so become settled rows with no event. */
export const journalSteps: MigrationStep[] = [
  `
ALTER TABLE answered_events RENAME TO logged_events;
ALTER TABLE logged_events ADD COLUMN state TEXT NOT NULL DEFAULT 'settled'
  CHECK (state IN ('waiting', 'settled', 'withdrawn'));
ALTER TABLE logged_events ADD COLUMN event TEXT;
ALTER TABLE logged_events ADD COLUMN hull TEXT;
ALTER TABLE logged_events ADD COLUMN demo INTEGER NOT NULL DEFAULT 0;
ALTER TABLE logged_events ADD COLUMN is_trade INTEGER NOT NULL DEFAULT 0;
ALTER TABLE logged_events ADD COLUMN receipt TEXT;
CREATE INDEX logged_events_state ON logged_events (state, is_trade);`,
];
