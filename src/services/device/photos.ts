import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '../../../models/errors';
import { FULL_PHOTO, type PhotoSize, type PickedPhoto, THUMBNAIL } from '../../../models/photos';

const JPEG_QUALITY = 0.7;
const SHRINK_FACTOR = 0.75;

/** Re-encoding drops the EXIF data, which can hold the place where the photo was taken. */
async function encodeJpeg(asset: ImagePickerAsset, size: PhotoSize): Promise<string> {
  const longestEdge = Math.max(asset.width, asset.height);
  const edge = Math.min(size.maxEdgePixels, longestEdge);
  const scaleEdge = (pixels: number): number => Math.max(1, Math.round((pixels * edge) / longestEdge));
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: scaleEdge(asset.width), height: scaleEdge(asset.height) })
    .renderAsync();
  const { base64 = '' } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (base64.length <= size.maxBase64Length) return base64;
  return encodeJpeg(asset, { ...size, maxEdgePixels: edge * SHRINK_FACTOR });
}

/** Opens the system's photo picker, which needs no permission. Returns `null` when the person cancels. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  try {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;
    return { image: await encodeJpeg(asset, FULL_PHOTO), thumbnail: await encodeJpeg(asset, THUMBNAIL) };
  } catch {
    throw new AppError('photo-failed');
  }
}
