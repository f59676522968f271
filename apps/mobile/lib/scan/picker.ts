import type { RemoteFile } from '@companion/link/file-messages';
import type { ScanPicture } from '@companion/shared/scan';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

export type PictureSource =
  { from: 'camera' | 'photo'; picture: ScanPicture } | { from: 'pc'; file: RemoteFile };

const sourcesOf = (from: 'camera' | 'photo', { assets }: ImagePickerResult): PictureSource[] =>
  (assets ?? []).map(({ uri, width, height }) => ({ from, picture: { uri, width, height } }));

/** The system's picker hands over only the chosen pictures, and needs no permission. */
export const pickPictures = async (): Promise<PictureSource[]> =>
  sourcesOf('photo', await launchImageLibraryAsync({ quality: 1, allowsMultipleSelection: true }));

/** A page on plain http may show no viewfinder, but it may ask the camera app for a photo. */
export const needsCameraApp = (): boolean => globalThis.isSecureContext === false;

export const photoFromCameraApp = async (): Promise<PictureSource[]> =>
  sourcesOf('camera', await launchCameraAsync({ cameraType: CameraType.back }));
