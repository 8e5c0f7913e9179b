import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  getDefaultCameraDevice,
  useCameraDevice,
  useFrameOutput,
  VisionCamera,
  type Frame,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import type { Code } from '../../domain/code';
import type { Camera, CameraAccess, PreviewProps } from './port';
import { readCameraFrame } from './readCameraFrame.native';

async function getAccess(askedBefore: boolean): Promise<CameraAccess> {
  if (!(await getDefaultCameraDevice('back').catch(() => undefined))) return 'no-camera';
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'authorized') return 'granted';
  return status === 'not-determined' && !(askedBefore && Platform.OS === 'android') ? 'undetermined' : 'denied';
}

async function requestAccess(): Promise<CameraAccess> {
  return (await VisionCamera.requestCameraPermission().catch(() => false)) ? 'granted' : 'denied';
}

function Preview({ active, torch, onStarted, onCodes, onError }: PreviewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const [isRunning, setRunning] = useState(false);

  // The worklet is sent to the camera's thread whenever it changes, so it calls a function that never does.
  const latest = useRef(onCodes);
  useLayoutEffect(() => void (latest.current = onCodes));
  const report = useCallback((codes: Code[]) => latest.current(codes), []);
  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      const codes = readCameraFrame(frame);
      if (codes.length > 0) scheduleOnRN(report, codes);
    },
    [report],
  );
  // Frames that arrive while one is read are meant to be dropped; the default handler would log each.
  const output = useFrameOutput({
    pixelFormat: 'yuv',
    targetResolution: CommonResolutions.FHD_16_9,
    allowDeferredStart: false,
    onFrame,
    onFrameDropped: () => undefined,
  });
  if (!device) return null;

  function start(): void {
    setRunning(true);
    onStarted({ hasTorch: !!device?.hasTorch });
  }

  // A torch call fails on a camera that has none or is not running, and would be reported as a camera error.
  const torchMode = device.hasTorch && isRunning && active ? (torch ? 'on' : 'off') : undefined;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={active}
      torchMode={torchMode}
      // A SurfaceView would ignore the viewfinder's rounded corners.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={start}
      onStopped={() => setRunning(false)}
      onError={() => active && onError()}
    />
  );
}

export const camera: Camera = { getAccess, requestAccess, Preview };
