import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sayFailure } from '../../hooks/overlays';
import type { CameraControl } from '../../hooks/useCamera';
import { useNavigate } from '../../hooks/useNavigate';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { PaletteContext, PALETTES } from '../../theme/palette';
import { radius, space, TARGET } from '../../theme/tokens';
import { Button, IconButton, Notice, Row } from '../kit';

const RETAIL_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface Props extends Pick<ViewProps, 'onLayout'> {
  camera: CameraControl;
  heading: ReactNode;
  /** Without it the camera does not scan. */
  onRead?(read: BarcodeScanningResult): void;
  /** Drawn on the picture, in the camera view's coordinates. */
  guide?: ReactNode;
  top?: ReactNode;
  children: ReactNode;
}

/** A full-screen camera under its controls. It is dark in both themes. */
export function CameraStage({ camera, heading, onRead, guide, top, onLayout, children }: Props) {
  const navigation = useNavigate();
  const { openSettings } = useSession();
  const { state } = camera;
  return (
    <PaletteContext value={PALETTES.dark}>
      <View style={styles.stage}>
        {state !== 'paused' && <StatusBar style="light" />}
        {state === 'on' && (
          <View style={styles.upper}>
            <View style={styles.picture} onLayout={onLayout}>
              <CameraView
                {...camera.viewProps}
                style={StyleSheet.absoluteFill}
                facing="back"
                responsiveOrientationWhenOrientationLocked
                barcodeScannerSettings={onRead && RETAIL_CODES}
                onBarcodeScanned={onRead}
              />
              {guide}
            </View>
          </View>
        )}
        <SafeAreaView style={styles.controls}>
          <Row>
            <IconButton icon="close" label={t('scanner.close')} onPress={navigation.goBack} />
            <Row grow style={styles.heading}>
              {heading}
            </Row>
            {state === 'on' && (
              <IconButton
                icon={camera.torch ? 'flash' : 'flash-outline'}
                lit={camera.torch}
                label={t(camera.torch ? 'scanner.torchOff' : 'scanner.torchOn')}
                onPress={camera.toggleTorch}
              />
            )}
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.middle}
          >
            {(state === 'denied' || state === 'broken') && (
              <Notice icon="videocam-off-outline" tone="warning" text={t(`scanner.${state}`)}>
                {state === 'denied' && (
                  <Button
                    kind="primary"
                    label={t('scanner.openSettings')}
                    onPress={() => openSettings().catch(sayFailure)}
                  />
                )}
              </Notice>
            )}
            {top}
          </ScrollView>
          {children}
        </SafeAreaView>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: PALETTES.dark.background },
  controls: {
    flex: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  heading: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: PALETTES.dark.surface,
  },
  upper: { position: 'absolute', width: '100%', height: '80%', justifyContent: 'center' },
  // The shape of the sensor: iOS crops each photo to its preview, and Android shoots beyond a narrower one.
  picture: { width: '100%', aspectRatio: 3 / 4, overflow: 'hidden', borderRadius: radius.sheet },
  middle: { gap: space.sm, paddingTop: space.gutter },
});
