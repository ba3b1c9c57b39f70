import { render } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { nativeImagePicker } from './imagePicker';

jest.mock('expo-camera', () => ({
  CameraView: ({ ref }) => {
    ref.current = { takePictureAsync: async () => ({ uri: 'file:///cache/camera.jpg' }) };
    return null;
  },
}));
jest.mock('expo-file-system', () => ({
  // The library's properties are getters on the prototype too.
  File: class {
    get uri() {
      return 'file:///cache/avatar.jpg';
    }
    get name() {
      return 'avatar.jpg';
    }
    get type() {
      return 'image/jpeg';
    }
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function mockSourceImage(width, height) {
  const saveAsync = async () => ({ uri: 'file:///cache/avatar.jpg' });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked.jpg' }] });
  return context;
}

it.each([
  [4032, 3024, { originX: 504, originY: 0, width: 3024, height: 3024 }],
  [1001, 1500, { originX: 0, originY: 249, width: 1001, height: 1001 }],
])('reduces a %i by %i photo to its centre square at 512 px', async (width, height, crop) => {
  const context = mockSourceImage(width, height);
  await nativeImagePicker.pickFromLibrary();
  expect(context.crop).toHaveBeenCalledWith(crop);
  expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
});

it('returns a file that React Native’s FormData sends as a named JPEG part', async () => {
  mockSourceImage(800, 800);
  const formData = new NativeFormData();
  formData.append('file', (await nativeImagePicker.pickFromLibrary()).file);
  expect(formData.getParts()[0]).toMatchObject({
    uri: 'file:///cache/avatar.jpg',
    headers: {
      'content-disposition': 'form-data; name="file"; filename="avatar.jpg"',
      'content-type': 'image/jpeg',
    },
  });
});

it('returns null when the rider cancels the library', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeImagePicker.pickFromLibrary()).toBeNull();
});

it('returns the reduced copy of a camera photo', async () => {
  mockSourceImage(3024, 4032);
  const ref = createRef();
  render(<nativeImagePicker.CameraPreview ref={ref} facing="back" />);
  const { uri } = await ref.current.takePhoto();
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/camera.jpg');
  expect(uri).toBe('file:///cache/avatar.jpg');
});
