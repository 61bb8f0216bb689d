import { CameraView, useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef, useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '@application/scan/camera';

// onCameraReady fires before the first frame exists, and capturing without a frame throws.
const FIRST_FRAME_DELAY_MS = 400;

export function createDeviceCamera(): Camera {
  const viewRef = createRef<CameraView>();

  function Preview({ isTorchOn, onStatusChange }: CameraPreviewProps): ReactElement | null {
    const [permission, , refreshPermission] = useCameraPermissions({ request: true });
    const isDenied = permission?.granted === false;

    useEffect(() => onStatusChange(isDenied ? 'denied' : 'starting'), [isDenied, onStatusChange]);

    // The user may grant the permission in the system settings and then return.
    useEffect(() => {
      if (!isDenied) return undefined;
      const subscription = AppState.addEventListener('change', () => void refreshPermission());
      return () => subscription.remove();
    }, [isDenied, refreshPermission]);

    if (!permission?.granted) return null;
    return (
      <CameraView
        ref={viewRef}
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        onCameraReady={() => setTimeout(() => onStatusChange('ready'), FIRST_FRAME_DELAY_MS)}
        onMountError={() => onStatusChange('unavailable')}
      />
    );
  }

  async function capturePhoto(): Promise<string> {
    if (!viewRef.current) throw new Error('capturePhoto() requires a mounted camera Preview');
    return (await viewRef.current.takePictureAsync({ imageType: 'jpg' })).uri;
  }

  async function pickPhoto(): Promise<string | null> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  }

  return { Preview, capturePhoto, pickPhoto };
}
