import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gone } from '../components/app/Gone';
import { IconButton, Notice, Row, Text } from '../components/kit';
import { CameraStage } from '../components/scanner/CameraStage';
import { CurrentItem } from '../components/scanner/CurrentItem';
import { Shutter } from '../components/scanner/Shutter';
import { ZoomChip } from '../components/scanner/ZoomChip';
import { useCamera } from '../hooks/useCamera';
import { useCatalog } from '../hooks/useCatalog';
import { usePictures } from '../hooks/usePictures';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { explain } from '../i18n/phrases';
import type { ScreenProps } from '../types/routes';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { itemId } = route.params;
  const { photoIntake } = useSession();
  const camera = useCamera();
  const pictures = usePictures(itemId);
  const [problem, setProblem] = useState<string | null>(null);
  if (!useCatalog((catalog) => !!catalog.item(itemId))) return <Gone />;

  function shoot() {
    setProblem(null);
    photoIntake.add(itemId, camera.takePicture).catch((error: unknown) => setProblem(explain(error)));
  }

  return (
    <CameraStage
      camera={camera}
      heading={
        <Text role="heading" kind="heading">
          {t('photos.camera')}
        </Text>
      }
    >
      <Row style={styles.spread}>
        <ZoomChip camera={camera} />
      </Row>
      {problem && <Notice tone="danger" text={problem} />}
      <CurrentItem itemId={itemId} onOpen={navigation.goBack} />
      <Row style={styles.spread}>
        <IconButton icon="images-outline" label={t('photos.gallery')} onPress={pictures.fromGallery} />
        <Shutter camera={camera} itemId={itemId} onPress={shoot} />
        <IconButton
          icon="aperture-outline"
          label={t('photos.systemCamera')}
          onPress={pictures.fromSystemCamera}
        />
      </Row>
    </CameraStage>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-around' } });
