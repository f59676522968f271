const MESSAGES = {
  newer:
    'Your records were saved by a newer version of this app. Update the app to open them. Nothing was changed.',
  damaged:
    'The file that holds your records is damaged, and was left as it is. To start again, clear this app’s data in the system or browser settings, then restore a backup.',
  otherTab: 'The app is open in another tab of this browser. Close that tab, then try again.',
  changedElsewhere:
    'That was not saved, because another tab or the browser has changed your records. Reload this page.',
  notFetched: 'Part of the app could not be fetched. Check that the bridge is running, or reload.',
  full: 'This device’s storage is full, so that was not saved. Free some space and try again.',
};

export class StorageProblem extends Error {
  constructor(readonly kind: keyof typeof MESSAGES) {
    super(MESSAGES[kind]);
  }
}

const SIGNS: [RegExp, StorageProblem['kind']][] = [
  [/NoModificationAllowed|Invalid VFS state|Access Handle/i, 'otherTab'],
  [/not a database|malformed/, 'damaged'],
  [/disk is full|disk I\/O|quota/i, 'full'],
];

/** A failure in words for the player. Drizzle's own message quotes the query, so use its cause. */
export function explainFailure(error: unknown): string {
  if (error instanceof StorageProblem) return error.message;
  // Errors from native code are not always instances of this realm's Error.
  const { message = String(error), cause }: Partial<Error> = Object(error);
  if (message.startsWith('Failed query') && cause) return explainFailure(cause);
  const kind = SIGNS.find(([sign]) => sign.test(String(error)))?.[1];
  return kind ? MESSAGES[kind] : message;
}
