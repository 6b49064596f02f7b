import { View } from 'react-native';
import type { CameraControl } from '../../hooks/useCamera';
import { useItem } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import { nameOf } from '../item/itemWords';
import { Action } from '../kit/Action';

interface Props {
  camera: CameraControl;
  itemId: string | undefined;
  onPress(): void;
}

export function Shutter({ camera, itemId, onPress }: Props) {
  const styles = useStyles();
  const view = useItem(itemId ?? '');
  return (
    <Action
      label={view ? t('scanner.shootOf', { name: nameOf(view) }) : t('scanner.shoot')}
      whyNot={!camera.ready && t('scanner.notReady')}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc} />
    </Action>
  );
}

const useStyles = themed((palette) => ({
  ring: {
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.ink,
    backgroundColor: palette.background,
  },
  disc: { width: 66, height: 66, borderRadius: radius.pill, backgroundColor: palette.ink },
}));
