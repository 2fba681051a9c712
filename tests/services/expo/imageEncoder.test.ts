import { ImageManipulator } from 'expo-image-manipulator';

import { imageEncoder } from '~/services/expo/imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/encoded.jpg' });
  const context = {
    renderAsync: jest.fn().mockResolvedValue({ width, height, saveAsync, release: jest.fn() }),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, saveAsync };
}

test.each([
  [4032, 3024, [[{ width: 2000 }]]],
  [900, 2001, [[{ height: 2000 }]]],
  [2000, 1500, []],
  [640, 480, []],
])('a %i x %i image has the resize calls %j', async (width, height, expectedCalls) => {
  const { context } = mockSourceImage(width, height);

  await imageEncoder.encodeJpeg('file:///photo.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a small image is still re-encoded as JPEG at quality 0.7', async () => {
  const { saveAsync } = mockSourceImage(640, 480);

  const uri = await imageEncoder.encodeJpeg('file:///photo.png');

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(uri).toBe('file:///cache/encoded.jpg');
});

test('an image that cannot be decoded rejects', async () => {
  const { context } = mockSourceImage(640, 480);
  context.renderAsync.mockRejectedValue(new Error('Unsupported format'));

  await expect(imageEncoder.encodeJpeg('file:///photo.heic')).rejects.toThrow('Unsupported format');
});
