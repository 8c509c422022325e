import type { CameraViewProps } from '@driver-alert/mobile/device';
import { keepPhoto } from '@driver-alert/mobile/device/photos/photos';
import { useImperativeHandle } from 'react';

const LAMP_ON_A_TABLE = `data:image/svg+xml,${encodeURIComponent(`
<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 90 120">
  <path d="M0 0h90v120H0z" fill="#DCE5E2"/>
  <path d="M0 88h90v32H0z" fill="#B98A5E"/>
  <path d="M27 56h36l17 32H10z" fill="#FFF6D6" opacity=".7"/>
  <path d="M44 54h2v36h-2zM33 92a12 4 0 0 1 24 0z" fill="#2F3640"/>
  <path d="M35 30h20l8 26H27z" fill="#E2703A"/>
</svg>`)}`;

/** A camera that always sees the same thing. Its photos take the real path from there. */
export function SimulatedCamera({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ capture: () => keepPhoto(LAMP_ON_A_TABLE) }));
  return (
    <img
      alt="Viewfinder"
      src={LAMP_ON_A_TABLE}
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
