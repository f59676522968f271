import { checkFileSize, UNREADABLE } from '@companion/ocr/limits';
import type { ScanPicture } from '@companion/shared/scan';

/** The file's own bytes as a data URL. The reader's page checks and decodes them. */
export async function encodePicture({ uri }: ScanPicture): Promise<string> {
  const file = await (await fetch(uri)).blob();
  checkFileSize(file.size);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(UNREADABLE));
    reader.readAsDataURL(file);
  });
}

export const holdPicture = (bytes: Uint8Array): string =>
  URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));

export function discardPictures(pictures: readonly ScanPicture[]): void {
  for (const { uri } of pictures) URL.revokeObjectURL(uri);
}
