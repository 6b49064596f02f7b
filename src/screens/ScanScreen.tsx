import { useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { Gone } from '../components/app/Gone';
import { IconButton, Notice, Row, Segmented, Stack, Text } from '../components/kit';
import { AimFrame } from '../components/scanner/AimFrame';
import { CameraStage } from '../components/scanner/CameraStage';
import { CodeEntry } from '../components/scanner/CodeEntry';
import { CurrentItem } from '../components/scanner/CurrentItem';
import { Shutter } from '../components/scanner/Shutter';
import { StickyChips } from '../components/scanner/StickyChips';
import { ZoomChip } from '../components/scanner/ZoomChip';
import { useAim } from '../hooks/useAim';
import { useCamera } from '../hooks/useCamera';
import { useCatalog } from '../hooks/useCatalog';
import { useScanRun } from '../hooks/useScanRun';
import { usePreference } from '../hooks/useSession';
import { t } from '../i18n';
import type { ScreenProps } from '../types/routes';

export function ScanScreen({ navigation, route }: ScreenProps<'Scanner'>) {
  const { batchId } = route.params;
  const name = useCatalog(({ store }) => store.get('batches', batchId)?.name);
  const count = useCatalog((catalog) => catalog.countOf(batchId));
  const camera = useCamera();
  const { actions, itemId, asking, problem } = useScanRun(batchId);
  const aim = useAim(camera.ready, actions.read);
  const [mode, setMode] = usePreference('scanMode');
  const [typing, toggleTyping] = useReducer((on: boolean) => !on, false);
  const blind = camera.state === 'denied' || camera.state === 'broken';
  const byHand = typing || blind;
  if (!name) return <Gone />;

  return (
    <CameraStage
      camera={camera}
      onRead={aim.onRead}
      onLayout={aim.onLayout}
      guide={aim.frame && <AimFrame frame={aim.frame} />}
      heading={
        <>
          <Text role="heading" kind="heading" numberOfLines={1}>
            {name}
          </Text>
          <Text kind="code" style={styles.count}>
            {t('common.items', { count })}
          </Text>
        </>
      }
      top={
        <Stack style={styles.modes}>
          <Segmented
            label={t('scanner.mode')}
            options={t('scanner.modes', { returnObjects: true })}
            value={mode}
            onChange={setMode}
          />
        </Stack>
      }
    >
      <Row gap="xs" style={styles.chips}>
        <StickyChips batchId={batchId} />
        <ZoomChip camera={camera} />
      </Row>
      {problem && <Notice tone="danger" text={problem} />}
      <CodeEntry
        key={String(byHand)}
        visible={byHand}
        onEnter={actions.enter}
        onHide={blind ? undefined : toggleTyping}
      />
      {itemId && (
        <CurrentItem
          itemId={itemId}
          onOpen={() => navigation.navigate('Item', { itemId })}
          onUndo={actions.undo}
          onAnswer={asking ? actions.answer : undefined}
        />
      )}
      {!byHand && (
        <Row style={styles.controls}>
          <IconButton icon="keypad" label={t('scanner.type')} onPress={toggleTyping} />
          <Shutter camera={camera} itemId={itemId} onPress={() => actions.shoot(camera.takePicture)} />
          <IconButton icon="play-skip-forward-outline" label={t('scanner.next')} onPress={actions.next} />
        </Row>
      )}
    </CameraStage>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  modes: { alignSelf: 'center', minWidth: 230 },
  chips: { justifyContent: 'center' },
  controls: { justifyContent: 'space-around' },
});
