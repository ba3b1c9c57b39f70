import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AvatarImage, CameraPreviewProps, ImagePicker } from '@/services/imagePicker';

import samplePhoto from '../data/sample-photo.json';

const PHOTO_URI = `data:image/png;base64,${samplePhoto.pngBase64}`;

/** The camera and the library both supply one drawing of a motorcycle. */
export interface ImagePickerStandIn extends ImagePicker {
  isCameraPermissionGranted: boolean;
  /** While false, an opened camera reports an error. */
  isCameraAvailable: boolean;
  libraryOutcome: 'picked' | 'cancelled' | 'unreadable';
}

function createSampleImage(): AvatarImage {
  const bytes = Uint8Array.from(atob(samplePhoto.pngBase64), (char) => char.charCodeAt(0));
  return { uri: PHOTO_URI, file: new Blob([bytes], { type: 'image/png' }) };
}

export function createImagePickerStandIn(): ImagePickerStandIn {
  function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto: async () => createSampleImage() }));
    useEffect(() => (standIn.isCameraAvailable ? onReady() : onError()), [onReady, onError]);
    return (
      <Image
        accessibilityLabel={`Camera, ${facing}`}
        source={PHOTO_URI}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const standIn: ImagePickerStandIn = {
    isCameraPermissionGranted: true,
    isCameraAvailable: true,
    libraryOutcome: 'picked',
    requestCameraPermission: async () => standIn.isCameraPermissionGranted,
    CameraPreview,
    async pickFromLibrary() {
      if (standIn.libraryOutcome === 'unreadable') throw new Error('libraryOutcome is unreadable');
      return standIn.libraryOutcome === 'picked' ? createSampleImage() : null;
    },
  };
  return standIn;
}
