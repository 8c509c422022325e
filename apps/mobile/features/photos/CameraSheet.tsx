import IconCamera from '@tabler/icons-react-native/IconCamera';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CameraHandle } from '../../device';
import { useDevice } from '../../runtime';
import { Banner, Button, radius, Sheet } from '../../ui';

export function CameraSheet({ onClose }: { onClose: (photoId?: string) => void }) {
  const { CameraView } = useDevice();
  const { height } = useWindowDimensions();
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capture = useMutation({
    mutationFn: async () => camera.current?.capture(),
    onSuccess: (photoId) => onClose(photoId),
  });
  return (
    <Sheet
      title="Camera"
      onClose={() => onClose()}
      footer={
        <Button
          label="Take photo"
          icon={IconCamera}
          disabled={state !== 'ready'}
          busy={capture.isPending}
          onPress={() => capture.mutate()}
        />
      }
    >
      {(state === 'failed' || capture.isError) && (
        <Banner tone="danger" text="The camera isn't working. Choose a photo from the library." />
      )}
      <View style={[styles.viewfinder, { height: height / 2 }]}>
        <CameraView
          ref={camera}
          onReady={() => setState('ready')}
          onError={() => setState('failed')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { borderRadius: radius.lg, overflow: 'hidden', backgroundColor: 'black' },
});
