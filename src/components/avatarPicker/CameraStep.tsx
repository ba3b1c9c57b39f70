import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraFacing, CameraHandle } from '@/services/imagePicker';
import { useServices } from '@/services/ServicesContext';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import type { AvatarFlow } from './avatarFlow';
import { PhotoFrame } from './PhotoFrame';

interface CameraStepProps {
  flow: AvatarFlow;
  initialFacing: CameraFacing;
}

export function CameraStep({ flow, initialFacing }: CameraStepProps): ReactElement {
  const { CameraPreview } = useServices().imagePicker;
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState(initialFacing);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const showFailure = (): void => flow.showStep({ name: 'source', errorCode: 'cameraFailed' });

  function takePhoto(): void {
    setIsCapturing(true);
    cameraRef.current
      ?.takePhoto()
      .then((image) => flow.showStep({ name: 'review', image }), showFailure);
  }

  return (
    <>
      <View className="self-center">
        <PhotoFrame>
          <CameraPreview
            ref={cameraRef}
            facing={facing}
            onReady={() => setIsReady(true)}
            onError={showFailure}
          />
        </PhotoFrame>
        <View className="absolute bottom-2 right-2">
          <IconButton
            icon="camera-flip-outline"
            accessibilityLabel="Switch camera"
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        </View>
      </View>
      <Button
        icon="camera"
        label="Take photo"
        isDisabled={!isReady}
        isLoading={isCapturing}
        onPress={takePhoto}
      />
      <Button variant="secondary" label="Cancel" onPress={flow.closePicker} />
    </>
  );
}
