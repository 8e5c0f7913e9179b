import type { Engine } from '../../../reader/ports';
import { createDecoder } from './decoder';
import { createKernels } from './kernels';

/** The reader's two ports for a browser or Node, from the two WebAssembly binaries. */
export async function createWasmEngine(binaries: { zxing: ArrayBuffer; kernels: ArrayBuffer }): Promise<Engine> {
  const [decoder, kernels] = await Promise.all([createDecoder(binaries.zxing), createKernels(binaries.kernels)]);
  return { decoder, kernels };
}
