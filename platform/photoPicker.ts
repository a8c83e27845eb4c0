import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from '@/domain/errors';
import {
  getBase64Length,
  MAXIMUM_PHOTO_BYTES,
  MAXIMUM_THUMBNAIL_BYTES,
  type PhotoContent,
} from '@/domain/photo';
import type { PhotoPicker } from '@/lib/dependencies';

type Encoding = [longestSide: number, quality: number];

/** Tried in order, until the result fits. */
const PHOTO_ENCODINGS: Encoding[] = [
  [1600, 0.7],
  [1280, 0.6],
  [960, 0.5],
];
const THUMBNAIL_ENCODINGS: Encoding[] = [
  [220, 0.6],
  [160, 0.5],
  [96, 0.4],
];

/** Re-encoding also converts HEIC and drops the metadata, with the place where the photo was taken. */
async function encodeJpeg(
  { uri, width, height }: ImagePicker.ImagePickerAsset,
  encodings: Encoding[],
  maximumBytes: number,
): Promise<string> {
  for (const [longestSide, compress] of encodings) {
    const targetSize =
      width >= height
        ? { width: Math.min(width || longestSide, longestSide) }
        : { height: Math.min(height, longestSide) };
    const image = await ImageManipulator.manipulate(uri)
      .resize(targetSize)
      .renderAsync()
      .catch(() => {
        throw new AppError('photoNotImage', 'The picked file cannot be decoded as an image.');
      });
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    new File(result.uri).delete();
    if (result.base64 && result.base64.length <= getBase64Length(maximumBytes))
      return result.base64;
  }
  throw new AppError('photoTooLarge', `No encoding fits maximumBytes ${maximumBytes}.`);
}

async function encodeAssets(
  assets: ImagePicker.ImagePickerAsset[] | null,
): Promise<PhotoContent[]> {
  const photos: PhotoContent[] = [];
  // One at a time: a decoded camera photo takes about 50 MB.
  for (const asset of assets ?? []) {
    photos.push({
      content: await encodeJpeg(asset, PHOTO_ENCODINGS, MAXIMUM_PHOTO_BYTES),
      thumbnail: await encodeJpeg(asset, THUMBNAIL_ENCODINGS, MAXIMUM_THUMBNAIL_BYTES),
    });
  }
  return photos;
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maximumCount) {
    const canUseCamera =
      source === 'camera' && (await ImagePicker.requestCameraPermissionsAsync()).granted;
    const result = canUseCamera
      ? await ImagePicker.launchCameraAsync()
      : await ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: maximumCount > 1,
          selectionLimit: maximumCount,
        });
    return encodeAssets(result.assets);
  },
  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? encodeAssets(result.assets) : [];
  },
};
