import { Directory } from 'expo-file-system';
import { createFailure, createSuccess } from '@core/result';
import type { FileSaveResult } from '@domain/device/file-saver';

// The codes with which the picker rejects on iOS and on Android when it is dismissed.
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export async function saveJsonFile(fileName: string, json: string): Promise<FileSaveResult> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(fileName, 'application/json').write(json);
    return createSuccess(undefined);
  } catch (error) {
    const isCancelled = error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
    return createFailure(isCancelled ? 'cancelled' : 'failed');
  }
}
