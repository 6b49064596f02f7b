import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Barcode } from '../domain/barcode';
import { createReadGate, frameIn, type CameraRead, type Frame } from '../domain/readGate';
import { useOverlays } from './overlays';
import { useSession } from './useSession';

/** Places the scan frame, and passes on the camera's reads that count. */
export function useAim(cameraReady: boolean, onScan: (barcode: Barcode) => void) {
  const { placeRead } = useSession();
  const [gate] = useState(createReadGate);
  const [frame, setFrame] = useState<Frame | null>(null);
  // The camera may keep the first handler that it is given.
  const latestFrame = useRef(frame);
  useEffect(() => gate.resume(Date.now()), [gate, cameraReady]);
  return {
    frame,
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      latestFrame.current = frameIn(nativeEvent.layout);
      setFrame(latestFrame.current);
    },
    onRead(read: CameraRead) {
      const barcode = gate.admit(
        placeRead(read),
        useOverlays.getState().sheet ? null : latestFrame.current,
        Date.now(),
      );
      if (barcode) onScan(barcode);
    },
  };
}
