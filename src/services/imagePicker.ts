import type { ComponentType, Ref } from 'react';

/** A square image of 512 px. */
export interface AvatarImage {
  uri: string;
  /** The value to append to a FormData. */
  file: Blob;
}

export type CameraFacing = 'front' | 'back';

export interface CameraHandle {
  /** Captures the square that the preview shows. Call it only after `onReady`. */
  takePhoto(): Promise<AvatarImage>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  onReady: () => void;
  onError: () => void;
}

export interface ImagePicker {
  requestCameraPermission(): Promise<boolean>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /**
   * Resolves to null when the rider cancels. It needs no permission: the system's picker hands
   * over the chosen photo alone.
   */
  pickFromLibrary(): Promise<AvatarImage | null>;
}
