import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export type PhotoResult = { status: 'picked'; jpegBytes: Uint8Array } | { status: 'cancelled' | 'denied' };

/** Photos are returned as downscaled JPEG. */
export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Returns the photo of a pick during which Android destroyed the activity, else `cancelled`. */
  recoverPendingPhoto(): Promise<PhotoResult>;
}

const MAX_PHOTO_WIDTH_PX = 1280;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

/** Re-encoding also converts HEIC and drops the EXIF data, including the position. */
async function encodeDownscaledJpeg(asset: ImagePicker.ImagePickerAsset): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_PHOTO_WIDTH_PX) context.resize({ width: MAX_PHOTO_WIDTH_PX });
  const image = await context.renderAsync();
  try {
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error(`ImageRef.saveAsync returned no base64 data for uri ${asset.uri}`);
    return toByteArray(base64);
  } finally {
    image.release();
    context.release();
  }
}

/** Returns the bytes instead of the picker's URI, which points into a cache that the system may clear. */
async function readPickerResult({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const asset = assets?.[0];
  return asset ? { status: 'picked', jpegBytes: await encodeDownscaledJpeg(asset) } : { status: 'cancelled' };
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's photo picker runs in its own process and needs no permission.
    if (source === 'library')
      return readPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    return readPickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? readPickerResult(result) : { status: 'cancelled' };
  },
};
