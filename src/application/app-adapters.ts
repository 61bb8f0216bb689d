import type { AuthService } from '@domain/account/auth-service';
import type { AlarmScheduler } from '@domain/cooking/alarm-scheduler';
import type { Connectivity } from '@domain/device/connectivity';
import type { SaveJsonFile } from '@domain/device/file-saver';
import type { KeyValueStore } from '@domain/device/key-value-store';
import type { HouseholdRepository } from '@domain/household/household-repository';
import type { MealSuggester } from '@domain/recipe/meal-suggester';
import type { PhotoScanner } from '@domain/scan/photo-scanner';
import type { PhotoFiles } from '@domain/scan/photo-source';
import type { Camera } from './scan/camera';

/** Every port through which the app reaches the device and the server. */
export interface AppAdapters {
  alarms: AlarmScheduler;
  auth: AuthService;
  camera: Camera;
  connectivity: Connectivity;
  mealSuggester: MealSuggester;
  photoFiles: PhotoFiles;
  photoScanner: PhotoScanner;
  /** Settings of the device, which outlive a sign-out. */
  preferences: KeyValueStore;
  saveJsonFile: SaveJsonFile;
  createId: () => string;
  getTimeZone: () => string | null;
  openRepository: (userId: string) => Promise<HouseholdRepository>;
}
