import type { Frame } from 'react-native-vision-camera';
import type { Code } from '../../domain/code';
import { newCameraReader, readFrame, type CameraReader } from '../../reader/readFrame';
import { engine } from '../codec/engine.native';

/** Reads the frame's brightness plane where it lies, then gives the frame back to the camera. */
export function readCameraFrame(frame: Frame): Code[] {
  'worklet';
  // What a worklet captures is a copy, so the reader's memory lives in the camera's own runtime.
  const runtime = globalThis as { cameraReader?: CameraReader };
  runtime.cameraReader = runtime.cameraReader ?? newCameraReader();
  try {
    const [luma] = frame.getPlanes();
    // On Android the plane's own width is its stride.
    const image = { pixels: luma.getPixelBuffer(), width: frame.width, height: frame.height, stride: luma.bytesPerRow };
    return readFrame(engine, runtime.cameraReader, image);
  } finally {
    frame.dispose();
  }
}
