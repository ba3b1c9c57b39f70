import type { AvatarImage } from '@/services/imagePicker';

export type SourceErrorCode = 'cameraDenied' | 'cameraFailed' | 'unreadablePhoto';

export type AvatarStep =
  | { name: 'source'; errorCode?: SourceErrorCode }
  | { name: 'library' }
  | { name: 'camera' }
  | { name: 'review'; image: AvatarImage }
  | { name: 'uploading'; image: AvatarImage }
  | { name: 'failed'; image: AvatarImage; errorMessage: string; canRetry: boolean };

export interface AvatarFlow {
  /** Null while the sheet is closed. */
  step: AvatarStep | null;
  /** The sent share of the upload, from 0 to 1. */
  progress: number;
  openPicker: () => void;
  closePicker: () => void;
  showStep: (step: AvatarStep) => void;
  openCamera: () => Promise<void>;
  openLibrary: () => Promise<void>;
  uploadImage: (image: AvatarImage) => Promise<void>;
}
