import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '@application/scan/camera';

const SAMPLE_PHOTO: number = require('./assets/sample-photo.jpg');

async function getSamplePhotoUri(): Promise<string> {
  const asset = await Asset.fromModule(SAMPLE_PHOTO).downloadAsync();
  return asset.localUri ?? asset.uri;
}

function SamplePreview({ onStatusChange }: CameraPreviewProps): ReactElement {
  useEffect(() => onStatusChange('ready'), [onStatusChange]);
  return (
    <Image
      source={SAMPLE_PHOTO}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
      accessibilityLabel="Sample photo"
    />
  );
}

/** A camera for machines that have none: both the shutter and the library return the sample photo. */
export function createSampleCamera(): Camera {
  return { Preview: SamplePreview, capturePhoto: getSamplePhotoUri, pickPhoto: getSamplePhotoUri };
}
