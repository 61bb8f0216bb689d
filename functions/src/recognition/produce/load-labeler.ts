import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import mapValues from 'lodash/mapValues';
import { CHANNEL_COUNT } from '../crop-image';
import type { ImageSize, RgbImage } from '../finder';
import { type ClassScores, LABELER_CLASS_INDEXES } from './labeler-classes';

export const LABELER_INPUT_SIZE: ImageSize = { width: 224, height: 224 };
const OUTPUT_QUANTIZATION_SCALE = 1 / 256;

export type Labeler = (crop: RgbImage) => Promise<ClassScores>;

/**
 * LiteRT supports pages and web workers, so this thread gets the two web worker globals that it uses.
 * The imported script is Emscripten output, which declares `ModuleFactory` and supports Node.js.
 */
function installWebWorkerGlobals(): void {
  const importScripts = (scriptPath: string): void => {
    const source = `${readFileSync(scriptPath, 'utf8')}\nself.ModuleFactory = ModuleFactory;`;
    compileFunction(source, ['require', '__dirname'], { filename: scriptPath })(
      require,
      path.dirname(scriptPath),
    );
  };
  Object.assign(globalThis, { self: globalThis, importScripts });
}

/** Call only in a worker thread, because it adds globals. */
export async function loadLabeler(modelPath: string): Promise<Labeler> {
  installWebWorkerGlobals();
  const { loadAndCompile, loadLiteRt, Tensor } = await import('@litertjs/core');
  await loadLiteRt(path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
  const model = await loadAndCompile(readFileSync(modelPath), { accelerator: 'wasm' });

  return async ({ data, width, height }) => {
    const input = new Tensor(new Uint8Array(data), [1, height, width, CHANNEL_COUNT]);
    const outputs = await model.run(input);
    const scores = outputs[0]?.toTypedArray() ?? [];
    const classScores = mapValues(
      LABELER_CLASS_INDEXES,
      (index) => (scores[index] ?? 0) * OUTPUT_QUANTIZATION_SCALE,
    );
    for (const tensor of [input, ...outputs]) tensor.delete();
    return classScores;
  };
}
