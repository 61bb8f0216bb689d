import type { Result } from '@core/result';

export type FileSaveResult = Result<void, 'cancelled' | 'failed'>;

/** Saves JSON text outside the app, in a directory that the user controls. */
export type SaveJsonFile = (fileName: string, json: string) => Promise<FileSaveResult>;
