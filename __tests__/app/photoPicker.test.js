import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoPicker } from '../../api/photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Makes the picker return `assetCount` HEIC images of `size`. Returns the mock of the manipulator's `resize`. */
function mockSelection(size, assetCount = 1) {
  const saveAsync = async ({ format, base64 }) => ({ uri: `file:///converted.${format}`, base64: base64 && 'AAAA' });
  const context = {
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    resize: jest.fn(() => context),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: Array(assetCount).fill({ uri: 'file:///a.heic' }),
  });
  return context.resize;
}

test('converts a HEIC to a JPEG with its base64 data', async () => {
  mockSelection({ width: 800, height: 600 });

  expect(await photoPicker.pickPhotos({ maxCount: 1 })).toEqual([{ uri: 'file:///converted.jpeg', base64: 'AAAA' }]);
});

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2000 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2000 }]]],
  [{ width: 800, height: 600 }, []],
])('limits the longer edge of %j to 2000 pixels', async (size, expectedCalls) => {
  const resize = mockSelection(size);

  await photoPicker.pickPhotos({ maxCount: 1 });

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('returns at most maxCount photos when the system ignores the limit', async () => {
  mockSelection({ width: 800, height: 600 }, 5);

  expect(await photoPicker.pickPhotos({ maxCount: 2 })).toHaveLength(2);
});

test('returns no photos on cancel', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos({ maxCount: 1 })).toEqual([]);
});
