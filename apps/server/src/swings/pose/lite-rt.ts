import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runInThisContext } from 'node:vm';

import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

const require = createRequire(import.meta.url);

/** Runs a model on one square RGB image and returns its first `outputCount` outputs. Blocks the thread. */
type RunModel = (input: Float32Array<ArrayBuffer>, outputCount: number) => Promise<Float32Array[]>;

/** LiteRT.js loads its Emscripten script as a web worker would, so this provides `self` and `importScripts`. */
function loadRuntime(): Promise<unknown> {
  function importScripts(scriptPath: string): void {
    const source = `(require, __dirname) => {${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;}`;
    const evaluateScript = runInThisContext(source, { filename: scriptPath });
    Object.assign(globalThis, { ModuleFactory: evaluateScript(require, dirname(scriptPath)) });
  }
  Object.assign(globalThis, { self: globalThis, importScripts });
  return loadLiteRt(join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
}

/** Compiles `fileName`, a TFLite model in @mediapipe/pose whose input is `inputSize` pixels square. */
export async function loadModel(fileName: string, inputSize: number): Promise<RunModel> {
  await (getGlobalLiteRtPromise() ?? loadRuntime());
  const modelData = await readFile(require.resolve(`@mediapipe/pose/${fileName}`));
  const model = await loadAndCompile(modelData, { accelerator: 'wasm' });

  return async (input, outputCount) => {
    // Tensors live in WebAssembly memory, which is not garbage-collected.
    const inputTensor = new Tensor(input, [1, inputSize, inputSize, 3]);
    const outputTensors = await model.run([inputTensor]).finally(() => inputTensor.delete());
    const outputs = outputTensors
      .slice(0, outputCount)
      .map((tensor) => new Float32Array(tensor.toTypedArray()));
    for (const tensor of outputTensors) tensor.delete();
    return outputs;
  };
}
