import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';
import type { CameraRead } from '../../src/domain/readGate';

/** Left alone, expo-camera fetches its reader from a CDN. */
export function prepareBarcodeReader(): void {
  prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(reader).uri },
    fireImmediately: true,
  }).catch(console.error);
}

/** expo-camera's browser build mixes up its widths and heights, and ignores that the video is cropped to fill the view. */
export function placeRead(read: CameraRead): CameraRead {
  const video = document.querySelector('video');
  if (!video) return read;
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const cornerPoints = read.cornerPoints?.map(({ x, y }) => ({
    x: clientWidth / 2 + ((x * videoWidth) / clientHeight - videoWidth / 2) * scale,
    y: clientHeight / 2 + ((y * clientWidth) / videoHeight - videoHeight / 2) * scale,
  }));
  return { ...read, cornerPoints };
}
