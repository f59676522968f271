import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

export type Row = Record<string, unknown>;

export interface BackedUp {
  table: SQLiteTable;
  row: z.ZodType<Row>;
  /** What the player calls these, if they are worth counting before a restore. */
  label?: string;
  /** This list, made from the lists of a format 1 backup. Without it, the list is unchanged. */
  fromFormat1?: (lists: Record<string, Row[]>) => Row[];
}
