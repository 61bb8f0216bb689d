import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import { description, version } from './package.json';

// Different ids let both variants be installed on one phone.
const VARIANTS = {
  production: { name: 'Rummage', applicationId: 'app.rummage', scheme: 'rummage' },
  development: { name: 'Rummage Dev', applicationId: 'app.rummage.dev', scheme: 'rummage-dev' },
};

const COLORS = { primary: '#1B6B43', lightPage: '#F1F5EC', darkPage: '#0E1712' };

const CAMERA_PERMISSION_TEXT =
  'Rummage uses the camera to see what is in your kitchen. Photos are never stored.';
const PHOTOS_PERMISSION_TEXT =
  'Rummage reads the photo you pick to see what is in your kitchen. It is never stored.';

/** AsyncStorage holds 6 MB on Android by default, which a household near the row limits can reach. */
function withLargerStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '50',
    );
    return gradleConfig;
  });
}

/** `brandDirectory` is relative to the Expo project that uses the config. */
export function createAppConfig(variant: keyof typeof VARIANTS, brandDirectory: string): ExpoConfig {
  const { name, applicationId, scheme } = VARIANTS[variant];
  return withLargerStorage({
    name,
    slug: 'rummage',
    description,
    version,
    platforms: ['ios', 'android', 'web'],
    scheme,
    // On a phone in landscape, the keyboard leaves no room for a field between the header and the footer.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${brandDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      // Google's sign-in redirects to this scheme. On iOS, Expo registers the bundle id by default.
      scheme: applicationId,
      // A restored backup would replay another device's outbox.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${brandDirectory}/adaptive-icon.png`,
        monochromeImage: `${brandDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: COLORS.primary,
      },
      // Without it, Android 12 and later may delay a cooking timer's notification.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // Expo's template and libraries declare these. The system photo picker needs none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { output: 'single', favicon: `${brandDirectory}/favicon.png`, themeColor: COLORS.primary },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION_TEXT,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PERMISSION_TEXT,
          photosPermission: PHOTOS_PERMISSION_TEXT,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: `${brandDirectory}/notification-icon.png`, color: COLORS.primary }],
      [
        'expo-splash-screen',
        {
          image: `${brandDirectory}/splash.png`,
          imageWidth: 180,
          backgroundColor: COLORS.lightPage,
          dark: { image: `${brandDirectory}/splash.png`, backgroundColor: COLORS.darkPage },
        },
      ],
      '@react-native-community/datetimepicker',
      'expo-font',
      'expo-localization',
      'expo-web-browser',
    ],
  });
}

export default createAppConfig(
  process.env.APP_VARIANT === 'development' ? 'development' : 'production',
  './assets/brand',
);
