import { Platform } from 'react-native';
import { readSettings } from './settings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
};

describe('readSettings', () => {
  beforeEach(() => {
    Object.assign(process.env, VARIABLES);
  });

  it('returns the Firebase settings and the client id of the current platform', () => {
    expect(readSettings()).toEqual({
      ok: true,
      value: {
        firebase: { apiKey: 'api-key', appId: 'app-id', projectId: 'project-id' },
        google: { clientId: `${Platform.OS}-client` },
      },
    });
  });

  it('names every variable that is unset or blank', () => {
    delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
    process.env.EXPO_PUBLIC_FIREBASE_APP_ID = '  ';
    expect(readSettings()).toEqual({
      ok: false,
      failure: ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_APP_ID'],
    });
  });

  it('requires only the client id of the current platform', () => {
    delete process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
    delete process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
    expect(readSettings()).toEqual({
      ok: false,
      failure: [`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`],
    });
  });
});
