import type { Page } from '@playwright/test';

/** Everything that the browser holds for the page's origin, as text. */
export const storedText = (page: Page): Promise<string> =>
  page.evaluate(async () => {
    const texts = [JSON.stringify(localStorage), JSON.stringify(sessionStorage)];
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));

    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name!));
      for (const store of Array.from(database.objectStoreNames)) {
        const values = await resultOf(database.transaction(store).objectStore(store).getAll());
        for (const value of values) {
          texts.push(
            value instanceof Uint8Array ? new TextDecoder().decode(value) : JSON.stringify(value),
          );
        }
      }
      database.close();
    }

    const folders = isSecureContext ? [await navigator.storage.getDirectory()] : [];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'file') texts.push(await (await entry.getFile()).text());
        else folders.push(entry);
      }
    }
    return texts.join('');
  });
