import type { CameraControl } from '../../hooks/useCamera';
import { t } from '../../i18n';
import { Chip } from '../kit';

export function ZoomChip({ camera }: { camera: CameraControl }) {
  return (
    camera.state === 'on' && (
      <Chip label={t('scanner.zoom', { step: camera.zoomStep + 1 })} onPress={camera.stepZoom} />
    )
  );
}
