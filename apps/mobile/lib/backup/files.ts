import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { checkBackupSize, decodeBackup } from './format';

/** Offers the text as a file through the share sheet. */
export async function handOverFile(name: string, text: string): Promise<void> {
  // Not deleted afterwards: on Android the receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The text of a file that the player picks, or null if they cancel. */
export async function pickFileText(): Promise<string | null> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return null;
  const copy = new File(picked.uri);
  try {
    checkBackupSize(copy.size);
    return decodeBackup(await copy.bytes());
  } finally {
    copy.delete();
  }
}

/** Removes the copies that sharing leaves behind. */
export function eraseSharedFiles(): void {
  for (const entry of new Directory(Paths.cache).list()) {
    if (entry instanceof File && entry.name.endsWith('.json')) entry.delete();
  }
}
