import type { PhotoPicker, PhotoResult } from '@/services/photoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  pickResult: PhotoResult;
  /** Returned once by `recoverPendingPhoto`. */
  pendingResult: PhotoResult;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    pickResult: { status: 'cancelled' },
    pendingResult: { status: 'cancelled' },
    pickPhoto: async () => picker.pickResult,
    async recoverPendingPhoto() {
      const result = picker.pendingResult;
      picker.pendingResult = { status: 'cancelled' };
      return result;
    },
  };
  return picker;
}
