import { useEffect, useState } from 'react';
import { camera } from '../../platform/camera';
import type { CameraAccess } from '../../platform/camera/port';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settings';
import { useAppInFront } from './useAppInFront';

interface Access {
  /** Null until the system has answered. */
  access: CameraAccess | null;
  request(): Promise<void>;
  refresh(): void;
}

export function useCameraAccess(): Access {
  const dispatch = useAppDispatch();
  const askedBefore = useAppSelector(state => state.settings.cameraIntroSeen);
  const inFront = useAppInFront();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  // The user can change the permission in the system settings while we are away.
  useEffect(() => {
    if (inFront) void camera.getAccess(askedBefore).then(setAccess);
  }, [inFront, askedBefore]);

  return {
    access,
    async request() {
      setAccess(await camera.requestAccess());
      dispatch(changeSettings({ cameraIntroSeen: true }));
    },
    refresh: () => void camera.getAccess(askedBefore).then(setAccess),
  };
}
