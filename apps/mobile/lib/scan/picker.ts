import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PictureSource } from './readPictures';

const sourcesOf = (from: 'camera' | 'photo', { assets }: ImagePickerResult): PictureSource[] =>
  (assets ?? []).map(({ uri, width, height }) => ({ from, picture: { uri, width, height } }));

/** The system's picker hands over only the chosen pictures, and needs no permission. */
export const pickPictures = async (): Promise<PictureSource[]> =>
  sourcesOf('photo', await launchImageLibraryAsync({ quality: 1, allowsMultipleSelection: true }));

/** A page on plain http may show no viewfinder, but it may ask the camera app for a photo. */
export const needsCameraApp = (): boolean => globalThis.isSecureContext === false;

export const photoFromCameraApp = async (): Promise<PictureSource[]> =>
  sourcesOf('camera', await launchCameraAsync({ cameraType: CameraType.back }));
