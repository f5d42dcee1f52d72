export type PhotoSource = 'camera' | 'library';

export type PhotoResult = { status: 'picked'; jpegBytes: Uint8Array } | { status: 'cancelled' | 'denied' };

/** Photos are returned as downscaled JPEG. */
export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Returns the photo of a pick during which Android destroyed the activity, else `cancelled`. */
  recoverPendingPhoto(): Promise<PhotoResult>;
}
