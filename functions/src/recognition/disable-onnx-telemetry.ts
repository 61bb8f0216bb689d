// onnxruntime-node reads this variable when it loads. It must be set on the main thread, because a worker
// thread's process.env is a copy that native code does not see.
process.env.ORT_DISABLE_TELEMETRY = '1';
