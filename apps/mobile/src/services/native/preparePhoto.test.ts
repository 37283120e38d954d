import { ImageManipulator } from 'expo-image-manipulator';
import { preparePhoto } from './preparePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourcePhoto(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///resized.jpg' }),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { image, context };
}

it.each([
  [4032, 3024, { width: 1600, height: 1200 }],
  [3024, 4032, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])('resizes %i by %i pixels to %j', async (width, height, expectedSize) => {
  const { context } = mockSourcePhoto(width, height);

  await preparePhoto('file:///source.heic');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('saves a JPEG at quality 0.7', async () => {
  const { image } = mockSourcePhoto(4032, 3024);

  expect(await preparePhoto('file:///source.heic')).toBe('file:///resized.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it.each([
  ['an upright photo', 3000, 4000, { originX: 500, originY: 0, width: 2000, height: 4000 }],
  ['a photo taken sideways', 4000, 3000, { originX: 0, originY: 500, width: 4000, height: 2000 }],
  ['a photo that iOS cropped', 2000, 4000, { originX: 0, originY: 0, width: 2000, height: 4000 }],
])('crops %s to what the preview showed', async (_, width, height, expectedCrop) => {
  const { context } = mockSourcePhoto(width, height);

  await preparePhoto('file:///source.jpg', { width: 400, height: 800 });

  expect(context.crop).toHaveBeenCalledWith(expectedCrop);
});

it('releases native memory when saving fails', async () => {
  const { image, context } = mockSourcePhoto(4032, 3024);
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(preparePhoto('file:///source.jpg')).rejects.toThrow('disk full');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});
