/** A failure that the user can put right. Its message is shown as it is, with no stack. */
export class Problem extends Error {}

export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const codeOf = (error: unknown): string | undefined =>
  (error as NodeJS.ErrnoException | null)?.code;
