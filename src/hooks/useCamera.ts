import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions, type CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { createShutterQueue } from '../services/photos/shutterQueue';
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
  const [queueShot] = useState(createShutterQueue);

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
    takePicture: () => queueShot(() => view!.takePictureAsync(SHOT)),
  } as const;
}
