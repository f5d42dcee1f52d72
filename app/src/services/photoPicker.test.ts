import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from './photoPicker';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({ saveAsync: async () => ({ base64: '/9j/' }), release: jest.fn() }),
    }),
  },
}));

const PICKED_RESULT = { status: 'picked', jpegBytes: Uint8Array.of(0xff, 0xd8, 0xff) };

function createPickerResult(width) {
  return { canceled: false, assets: [{ uri: 'file:///cache/1.heic', width, height: 600 }] };
}

describe('expoPhotoPicker', () => {
  it.each([
    [4032, [[{ width: 1280 }]]],
    [800, []],
  ])('returns JPEG bytes for a width of %d px, with the resize calls %j', async (width, expectedCalls) => {
    mockResize.mockClear();
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(createPickerResult(width));
    expect(await expoPhotoPicker.pickPhoto('library')).toEqual(PICKED_RESULT);
    expect(mockResize.mock.calls).toEqual(expectedCalls);
  });

  it('does not open the camera without permission', async () => {
    expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it.each([
    [createPickerResult(800), PICKED_RESULT],
    [{ canceled: true, assets: null }, { status: 'cancelled' }],
    [{ code: 'ERR_FAILED', message: 'Failed' }, { status: 'cancelled' }],
    [null, { status: 'cancelled' }],
  ])('maps the pending result %j', async (pendingResult, expectedResult) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pendingResult);
    expect(await expoPhotoPicker.recoverPendingPhoto()).toEqual(expectedResult);
  });
});
