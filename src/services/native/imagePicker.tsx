import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AvatarImage, CameraPreviewProps, ImagePicker } from '../imagePicker';

const AVATAR_SIZE_PX = 512;
const JPEG_QUALITY = 0.85;

/** Crops the centre square: a camera photo is never square, and iOS's own crop need not be. */
async function createAvatarImage(sourceUri: string): Promise<AvatarImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image has its size after the EXIF orientation.
  const source = await context.renderAsync();
  const side = Math.min(source.width, source.height);
  const square = await context
    .crop({
      originX: Math.floor((source.width - side) / 2),
      originY: Math.floor((source.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: AVATAR_SIZE_PX, height: AVATAR_SIZE_PX })
    .renderAsync();
  const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [source, square, context].forEach((nativeObject) => nativeObject.release());

  // React Native's FormData spreads its value, which would drop the getters of a File.
  const { uri, name, type } = new File(saved.uri);
  return { uri, file: { uri, name, type } as unknown as Blob };
}

function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => createAvatarImage((await cameraRef.current!.takePictureAsync()).uri),
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      mirror={facing === 'front'}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const nativeImagePicker: ImagePicker = {
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  CameraPreview,

  async pickFromLibrary() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    return assets?.[0] ? createAvatarImage(assets[0].uri) : null;
  },
};
