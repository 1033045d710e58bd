import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** At this size the letters of a full page are well above the 16 pixels that ML Kit needs. */
const MAX_PHOTO_SIDE = 2400;
const JPEG_QUALITY = 0.9;

/** Where expo-camera, expo-image-picker and expo-image-manipulator write their files. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Returns the URIs in the order chosen, and none when the user cancels. */
export async function pickPhotos(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}

/** The photos that were chosen while Android had destroyed the app's activity. */
export async function recoverPickedPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : undefined;
  return assets?.map((asset) => asset.uri) ?? [];
}

/** Encoding again also applies the EXIF orientation, without which ML Kit can swap its axes. */
export async function preparePhoto(sourceUri: string, rotationDegrees: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(sourceUri).rotate(rotationDegrees);
  const fullImage = await context.renderAsync();
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(fullImage.width, fullImage.height));
  const image = await context.resize({ width: Math.round(fullImage.width * scale) }).renderAsync();
  const photo = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo holds about 50 MB of native memory, too much to leave to the garbage collector.
  for (const nativeObject of [context, fullImage, image]) nativeObject.release();
  return photo;
}

/** Deletes the app's copies of photos, including any that a killed app left behind. */
export function deleteCachedPhotos(): void {
  for (const name of PHOTO_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
