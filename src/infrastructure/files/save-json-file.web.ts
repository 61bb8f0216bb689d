import { createSuccess } from '@core/result';
import type { FileSaveResult } from '@domain/device/file-saver';

export async function saveJsonFile(fileName: string, json: string): Promise<FileSaveResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return createSuccess(undefined);
}
