import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import type { AppAdapters } from '@application/app-adapters';
import type { Camera } from '@application/scan/camera';
import type { IdTokenProvider } from '@domain/account/auth-service';
import { createAlarmScheduler } from '@infrastructure/alarms/alarm-scheduler';
import { photoFiles } from '@infrastructure/camera/photo-files';
import { createConnectivity } from '@infrastructure/connectivity/connectivity';
import { saveJsonFile } from '@infrastructure/files/save-json-file';
import { createAuthService } from '@infrastructure/firebase/auth-service';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { createMealSuggester } from '@infrastructure/firebase/meal-suggester';
import { createPhotoScanner } from '@infrastructure/firebase/photo-scanner';
import { createId } from '@infrastructure/ids/create-id';
import { openHouseholdRepository } from '@infrastructure/sync/open-household-repository';
import { strings } from '@presentation/i18n/strings';
import { launchCompletion } from './launch';

/** What an entry point chooses. */
export interface EntryDependencies {
  firebase: FirebaseClient;
  idTokenProvider: IdTokenProvider;
  camera: Camera;
}

export function createAdapters({ firebase, idTokenProvider, camera }: EntryDependencies): AppAdapters {
  const connectivity = createConnectivity();
  return {
    alarms: createAlarmScheduler(strings.cooking.alarmChannel),
    auth: createAuthService(firebase, idTokenProvider),
    camera,
    connectivity,
    mealSuggester: createMealSuggester(firebase.functions),
    photoFiles,
    photoScanner: createPhotoScanner(firebase.functions),
    preferences: AsyncStorage,
    saveJsonFile,
    createId,
    getTimeZone: () => getCalendars()[0].timeZone,
    openRepository: (userId) => openHouseholdRepository({ firebase, userId, connectivity, launchCompletion }),
  };
}
