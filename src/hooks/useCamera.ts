import { useIsFocused } from '@react-navigation/native';
import { limitAsync, retry } from 'es-toolkit';
import { useCameraPermissions, type CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import type { Picture } from '../services/photos/imaging';
import { failAs } from '../types/fault';
import { useSession } from './useSession';

/** Shares of the camera's range. Pro iPhones cannot focus closely, so small barcodes need a step back and a zoom. */
const ZOOMS = [0, 0.15, 0.3];
const SHOT = { quality: 0.92, imageType: 'jpg', shutterSound: false } as const;

export type CameraControl = ReturnType<typeof useCamera>;

export function useCamera() {
  const { network, stayAwake } = useSession();
  const focused = useIsFocused();
  const [permission, , recheck] = useCameraPermissions({ request: true });
  const [view, attach] = useState<CameraView | null>(null);
  const [readyView, setReadyView] = useState<CameraView | null>(null);
  const [broken, setBroken] = useState(false);
  const [torch, setTorch] = useState(false);
  const [zoomStep, setZoomStep] = useState(0);
  // A camera refuses a second picture while it is taking one, and can call itself ready before its first frame.
  const [inTurn] = useState(() =>
    limitAsync(
      async (camera: CameraView) => retry(() => camera.takePictureAsync(SHOT), { retries: 4, delay: 250 }),
      1,
    ),
  );

  // The seller may come back from the phone's settings with the camera allowed.
  useEffect(() => network.onForeground(recheck), [network, recheck]);
  useEffect(() => (focused ? stayAwake() : undefined), [focused, stayAwake]);

  return {
    state: broken
      ? 'broken'
      : permission?.granted
        ? focused
          ? 'on'
          : 'paused'
        : permission
          ? 'denied'
          : 'asking',
    ready: view !== null && view === readyView,
    viewProps: {
      ref: attach,
      enableTorch: torch,
      zoom: ZOOMS[zoomStep],
      onCameraReady: () => setReadyView(view),
      onMountError: () => setBroken(true),
    },
    torch,
    zoomStep,
    toggleTorch: () => setTorch(!torch),
    stepZoom: () => setZoomStep((zoomStep + 1) % ZOOMS.length),
    takePicture: (): Promise<Picture> => inTurn(view!).catch(failAs('camera_failed')),
  } as const;
}
