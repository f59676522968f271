// Version 0.1.0 kept a browser's databases in the origin's private file system, through expo-sqlite.

async function hasOpfsDatabases(): Promise<boolean> {
  try {
    await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    return true;
  } catch {
    // The folder is missing, or on plain http and in a private window, the whole file system.
    return false;
  }
}

/** Hands such a database to `store`, if there is one, and deletes it once that has worked. */
export async function moveOutOfOpfs(
  fileName: string,
  store: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  if (!(await hasOpfsDatabases())) return;
  const { deleteDatabaseAsync, openDatabaseAsync } = await import('expo-sqlite');
  const database = await openDatabaseAsync(fileName);
  if (await database.getFirstAsync('select 1 from sqlite_schema')) {
    await store(await database.serializeAsync());
  }
  await database.closeAsync();
  await deleteDatabaseAsync(fileName);
}
