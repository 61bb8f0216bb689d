import type { Functions } from 'firebase/functions';
import { createFailure, createSuccess } from '@core/result';
import { type PhotoScanner, scanResponseSchema } from '@domain/scan/photo-scanner';
import { callFunction } from './call-function';

export function createPhotoScanner(functions: Functions): PhotoScanner {
  return {
    async scanPhoto(request) {
      const result = await callFunction(functions, {
        name: 'scanPhoto',
        request,
        responseSchema: scanResponseSchema,
      });
      if (!result.ok) return result;
      if (result.value.status !== 'ok') return createFailure(result.value.status);
      const { status, ...recognition } = result.value;
      return createSuccess(recognition);
    },
  };
}
