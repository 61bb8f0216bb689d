import { InferenceSession } from 'onnxruntime-node';

const LOG_SEVERITY_ERROR = 3;

/** Sessions are single-threaded, because each finder already has a thread and a CPU of its own. */
export function createOnnxSession(modelPath: string): Promise<InferenceSession> {
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: 1,
    // Input shapes vary with the photo, and a memory pattern is allocated for each distinct shape.
    enableMemPattern: false,
    logSeverityLevel: LOG_SEVERITY_ERROR,
  });
}
