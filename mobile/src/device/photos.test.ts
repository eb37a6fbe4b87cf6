import { LIMITS } from '@loafbook/core/limits';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { pickPhoto } from './photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const saveAsync = jest.fn();
const context = {
  resize: jest.fn().mockReturnThis(),
  crop: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(),
  release: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  const cameraAsset = { uri: 'file:///camera.jpg', width: 4000, height: 3000 };
  jest.mocked(launchCamera).mockResolvedValue({ assets: [cameraAsset] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///library.jpg' }] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  context.renderAsync.mockResolvedValue({ width: 400, height: 300, saveAsync });
  saveAsync.mockResolvedValue({ base64: 'thumbnail' });
});

test.each(['camera', 'library'] as const)('resizes a photo from the %s', async (source) => {
  expect(await pickPhoto(source)).toEqual({ status: 'picked', jpegBase64: 'thumbnail' });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(`file:///${source}.jpg`);
  expect(context.resize).toHaveBeenCalledWith({ width: 400 });
});

test('crops a rotated photo by its rendered size', async () => {
  context.renderAsync.mockResolvedValueOnce({ width: 400, height: 533 });
  await pickPhoto('camera');
  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 106, width: 400, height: 320 });
});

test('lowers the quality until the JPEG fits in a record', async () => {
  saveAsync.mockResolvedValueOnce({ base64: 'A'.repeat(LIMITS.photoLength + 1) });
  await pickPhoto('camera');
  expect(saveAsync.mock.calls.map(([{ compress }]) => compress)).toEqual([0.75, 0.5]);
});

test('treats a closed picker as cancelled', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
  expect(await pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

test.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'noCamera'],
] as const)('reports error code "%s" as "%s"', async (errorCode, failure) => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode });
  expect(await pickPhoto('camera')).toEqual({ status: 'failed', failure });
});

test('reports a file that cannot be decoded', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  expect(await pickPhoto('library')).toEqual({ status: 'failed', failure: 'unreadable' });
});
