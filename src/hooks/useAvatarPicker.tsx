import type { ReactNode } from 'react';

import { CameraStep } from '@/components/avatarPicker/CameraStep';
import { PhotoStep } from '@/components/avatarPicker/PhotoStep';
import { SourceStep } from '@/components/avatarPicker/SourceStep';
import { FormNotice } from '@/components/FormNotice';
import { ModalSheet } from '@/components/ModalSheet';

import { useAvatarFlow } from './useAvatarFlow';
import { useIsOnline } from './useIsOnline';
import { useOpenAppSettings } from './useOpenAppSettings';

interface AvatarPicker {
  openPicker: () => void;
  /** Null while the picker is closed. */
  pickerSheet: ReactNode;
}

/** Changes the avatar of the device `imei`, or of the account when `imei` is omitted. */
export function useAvatarPicker({ imei }: { imei?: string } = {}): AvatarPicker {
  const flow = useAvatarFlow(imei);
  const isOnline = useIsOnline();
  const openAppSettings = useOpenAppSettings();
  const { step } = flow;
  const isForAccount = imei === undefined;

  // One sheet stays up through all steps: iOS cannot present its picker while a Modal closes.
  const pickerSheet = step && (
    <ModalSheet title={isForAccount ? 'Your photo' : 'Bike photo'} onClose={flow.closePicker}>
      {(step.name === 'source' || step.name === 'library') && (
        <>
          <FormNotice isOnline={isOnline} />
          <SourceStep
            flow={flow}
            errorCode={step.name === 'source' ? step.errorCode : undefined}
            isPicking={step.name === 'library'}
            onOpenSettings={openAppSettings}
          />
        </>
      )}
      {step.name === 'camera' && (
        <CameraStep flow={flow} initialFacing={isForAccount ? 'front' : 'back'} />
      )}
      {'image' in step && <PhotoStep flow={flow} step={step} isOnline={isOnline} />}
    </ModalSheet>
  );

  return { openPicker: flow.openPicker, pickerSheet };
}
