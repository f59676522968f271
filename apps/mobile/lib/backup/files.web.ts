import { getDocumentAsync } from 'expo-document-picker';
import { checkBackupSize, decodeBackup } from './format';

export async function handOverFile(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function pickFileText(): Promise<string | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  checkBackupSize(file.size);
  return decodeBackup(new Uint8Array(await file.arrayBuffer()));
}

/** A download leaves no copy in the app. */
export function eraseSharedFiles(): void {}
