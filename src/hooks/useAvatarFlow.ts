import { useRef, useState } from 'react';

import { avatarApi } from '@/api/avatarApi';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { AvatarFlow, AvatarStep } from '@/components/avatarPicker/avatarFlow';
import type { AvatarImage } from '@/services/imagePicker';
import { useServices } from '@/services/ServicesContext';
import { applyAvatarUrl } from '@/store/avatarThunks';
import { useAppDispatch } from '@/store/hooks';
import { playErrorHaptic, showSuccessToast } from '@/utils/feedback';

/** The steps from choosing a source to an uploaded avatar. `imei` is omitted for the account. */
export function useAvatarFlow(imei?: string): AvatarFlow {
  const { imagePicker } = useServices();
  const dispatch = useAppDispatch();
  const [uploadAvatar] = avatarApi.useUploadAvatarFormMutation();
  const [step, setStep] = useState<AvatarStep | null>(null);
  const [progress, setProgress] = useState(0);
  // Aborted when the sheet closes, which cancels the upload and discards any late result.
  const controllerRef = useRef(new AbortController());

  function showStep(nextStep: AvatarStep): void {
    if (!controllerRef.current.signal.aborted) setStep(nextStep);
  }

  async function uploadImage(image: AvatarImage): Promise<void> {
    const { signal } = controllerRef.current;
    if (signal.aborted) return;
    setProgress(0);
    setStep({ name: 'uploading', image });
    const request = uploadAvatar({ file: image.file, imei, onProgress: setProgress });
    signal.addEventListener('abort', () => request.abort());
    const { data, error } = await request;
    if (signal.aborted) return;

    if (data) {
      await dispatch(applyAvatarUrl(data.avatarUrl, imei));
      setStep(null);
      showSuccessToast('Photo updated.');
    } else {
      playErrorHaptic();
      const canRetry = !hasErrorCode(
        error,
        'invalid_image',
        'image_too_large',
        'image_dimensions_too_large',
        'device_not_found',
      );
      setStep({ name: 'failed', image, errorMessage: getErrorMessage(error), canRetry });
    }
  }

  return {
    step,
    progress,
    showStep,
    uploadImage,

    openPicker() {
      controllerRef.current = new AbortController();
      setStep({ name: 'source' });
    },

    closePicker() {
      controllerRef.current.abort();
      setStep(null);
    },

    async openCamera() {
      const isGranted = await imagePicker.requestCameraPermission();
      showStep(isGranted ? { name: 'camera' } : { name: 'source', errorCode: 'cameraDenied' });
    },

    async openLibrary() {
      showStep({ name: 'library' });
      await imagePicker.pickFromLibrary().then(
        (image) => (image ? uploadImage(image) : showStep({ name: 'source' })),
        () => showStep({ name: 'source', errorCode: 'unreadablePhoto' }),
      );
    },
  };
}
