import { CameraView as Viewfinder } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraViewProps } from '../types';
import { keepPhoto } from './photos';

export function CameraView({ ref, onReady, onError }: CameraViewProps) {
  const viewfinder = useRef<Viewfinder>(null);
  useImperativeHandle(ref, () => ({
    async capture() {
      const picture = await viewfinder.current?.takePictureAsync();
      if (!picture) throw new Error('The camera took no photo.');
      return keepPhoto(picture.uri);
    },
  }));
  return (
    <Viewfinder
      ref={viewfinder}
      style={StyleSheet.absoluteFill}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
