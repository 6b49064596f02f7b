import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCameraPermissions, type CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { createShutterQueue } from '../services/photos/shutterQueue';
import { useNavigate } from './useNavigate';
import { useSession } from './useSession';

/** Shares of the camera's range, which is linear on Android and exponential on iOS. */
const ZOOMS = Platform.OS === 'android' ? [0, 0.3, 0.5] : [0, 0.15, 0.3];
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
  const [shots] = useState(createShutterQueue);

  // Taking the camera away would lose the shots that it is still working on.
  const navigation = useNavigate();
  const shooting = useStore(shots.state, ({ asked, settled }) => asked > settled);
  usePreventRemove(shooting, ({ data }) => void shots.idle().then(() => navigation.dispatch(data.action)));

  // The seller may come back from the phone's settings with the camera allowed.
  useEffect(() => network.onForeground(recheck), [network, recheck]);
  useEffect(() => (focused ? stayAwake() : undefined), [focused, stayAwake]);

  function stateNow() {
    if (broken) return 'broken';
    if (!permission?.granted) return permission ? 'denied' : 'asking';
    return focused || shooting ? 'on' : 'paused';
  }

  return {
    state: stateNow(),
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
    takePicture: () => shots.add(() => view!.takePictureAsync(SHOT)),
  } as const;
}
