import { Platform } from 'react-native';
import { createFailure, createSuccess, type Result } from '@core/result';

export interface FirebaseSettings {
  apiKey: string;
  appId: string;
  projectId: string;
}

export interface GoogleSettings {
  /** The OAuth client id of the platform that the app runs on. */
  clientId: string;
}

interface Settings {
  firebase: FirebaseSettings;
  google: GoogleSettings;
}

/** Reads the build's EXPO_PUBLIC_* variables. The failure lists the names of those that are unset or blank. */
export function readSettings(): Result<Settings, string[]> {
  // Expo inlines a variable only where it is spelled out as process.env.EXPO_PUBLIC_NAME.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  };
  type VariableName = keyof typeof variables;

  const missingNames: string[] = [];
  function readVariable(name: VariableName): string {
    const value = variables[name]?.trim() ?? '';
    if (value === '') missingNames.push(name);
    return value;
  }

  const clientIdName = Platform.select<VariableName>({
    android: 'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
    ios: 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
    default: 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  });
  const settings = {
    firebase: {
      apiKey: readVariable('EXPO_PUBLIC_FIREBASE_API_KEY'),
      appId: readVariable('EXPO_PUBLIC_FIREBASE_APP_ID'),
      projectId: readVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
    },
    google: { clientId: readVariable(clientIdName) },
  };
  return missingNames.length === 0 ? createSuccess(settings) : createFailure(missingNames);
}
