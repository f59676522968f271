import { UNREADABLE, workingSize } from '@companion/ocr/limits';
import type { ScanPicture } from '@companion/shared/scan';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { newId } from '@/lib/db/records';

const JPEG_START = 0xff;
const FROM_PC = 'Screenshots';
/** Where the camera, the picker and the resizer leave their copies, inside the app's cache. */
const PICTURE_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator', FROM_PC];

/** The picture as a JPEG data URL that the WebView can decode, whatever format the phone saved. */
export async function encodePicture(picture: ScanPicture): Promise<string> {
  if (!picture.width || !picture.height) throw new Error(UNREADABLE);
  const scale = workingSize(picture).width / picture.width;
  try {
    const edit = ImageManipulator.manipulate(picture.uri);
    let image = await edit.renderAsync();
    // The loaded image is upright, which the size that the camera reports may not be.
    if (scale < 1)
      image = await edit.resize({ width: Math.round(image.width * scale) }).renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95, base64: true });
    edit.release();
    image.release();
    return `data:image/jpeg;base64,${saved.base64}`;
  } catch (cause) {
    throw new Error(UNREADABLE, { cause });
  }
}

/** Gives an address to a JPEG or PNG that came as bytes. */
export function holdPicture(bytes: Uint8Array): string {
  const extension = bytes[0] === JPEG_START ? 'jpg' : 'png';
  const file = new File(Paths.cache, FROM_PC, `${newId()}.${extension}`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

/**
 * Empties the folders rather than deleting by address. That can never touch the player's original,
 * and it also clears what a scan left behind if the app was closed during it.
 */
export function discardPictures(_pictures: readonly ScanPicture[]): void {
  for (const name of PICTURE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) for (const file of folder.list()) file.delete();
  }
}
