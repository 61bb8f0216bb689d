import path from 'node:path';
import { onCall } from 'firebase-functions/v2/https';
import once from 'lodash/once';
import { scanRequestSchema, type ScanResponse } from '@domain/scan/photo-scanner';
import { requireActiveUser } from '../account/require-active-user';
import { parseRequest } from '../callable/parse-request';

// Imported on first use, so that the other callables and deploy-time discovery load no native library.
const loadRecognizer = once(async () => {
  const { createRecognizer } = await import('../recognition/create-recognizer');
  // The working directory is the uploaded functions directory, where the predeploy step puts the models.
  return createRecognizer(path.resolve(process.env.RUMMAGE_MODELS_DIR || 'models'));
});

export const scanPhoto = onCall(
  // One CPU for each finder's thread. A second request queues behind the first and shares its models.
  { cpu: 2, memory: '2GiB', concurrency: 2, maxInstances: 25, timeoutSeconds: 60 },
  async (request): Promise<ScanResponse> => {
    const uid = await requireActiveUser(request);
    const scanRequest = parseRequest(scanRequestSchema, request.data);
    const { handleScan } = await import('./handle-scan');
    return handleScan(uid, scanRequest, async (image) => {
      const recognize = await loadRecognizer();
      return recognize(image);
    });
  },
);
