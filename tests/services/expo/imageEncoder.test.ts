import { ImageManipulator } from 'expo-image-manipulator';

import { imageEncoder } from '~/services/expo/imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

function mockSourceImage(width: number, height: number, webpBase64?: string) {
  const saveAsync = jest.fn(async ({ format, base64 }) => ({
    uri: `file:///cache/encoded.${format}`,
    base64: base64 ? webpBase64 : undefined,
  }));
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

  await imageEncoder.encodeImage('file:///photo.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a small image is still re-encoded as JPEG at quality 0.7', async () => {
  const { saveAsync } = mockSourceImage(640, 480);

  const image = await imageEncoder.encodeImage('file:///photo.jpg');

  expect(saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.7 }]]);
  expect(image).toEqual({ uri: 'file:///cache/encoded.jpeg', mime: 'image/jpeg' });
});

// The headers are the output of Skia, which Android uses, and of libwebp, which iOS uses.
test.each([
  ['transparent', 'Skia', 'webp', 'UklGRjgCAABXRUJQVlA4WAoAAAAw'],
  ['transparent', 'libwebp', 'webp', 'UklGRkgAAABXRUJQVlA4WAoAAAAQ'],
  ['opaque', 'Skia', 'jpeg', 'UklGRiICAABXRUJQVlA4WAoAAAAg'],
  ['opaque', 'libwebp', 'jpeg', 'UklGRiQAAABXRUJQVlA4IBgAAAAw'],
])('a PNG that is %s for %s becomes %s', async (_opacity, _encoder, expectedFormat, webpBase64) => {
  mockSourceImage(640, 480, webpBase64);

  const image = await imageEncoder.encodeImage('file:///receipt.png');

  expect(image).toEqual({
    uri: `file:///cache/encoded.${expectedFormat}`,
    mime: `image/${expectedFormat}`,
  });
});

test('an image that cannot be decoded rejects', async () => {
  const { context } = mockSourceImage(640, 480);
  context.renderAsync.mockRejectedValue(new Error('Unsupported format'));

  await expect(imageEncoder.encodeImage('file:///photo.heic')).rejects.toThrow(
    'Unsupported format',
  );
});
