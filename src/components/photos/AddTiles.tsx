import { useNavigate } from '../../hooks/useNavigate';
import { usePictures } from '../../hooks/usePictures';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import { Icon, Tappable, Text } from '../kit';

interface Props {
  itemId: string;
  size: number;
}

export function AddTiles({ itemId, size }: Props) {
  const styles = useStyles();
  const navigation = useNavigate();
  const { fromGallery } = usePictures(itemId);
  const sources = [
    ['camera-outline', t('photos.camera'), () => navigation.navigate('Camera', { itemId })],
    ['images-outline', t('photos.gallery'), fromGallery],
  ] as const;
  return sources.map(([icon, label, onPress]) => (
    <Tappable key={icon} onPress={onPress} style={[styles.tile, { minWidth: size, minHeight: size }]}>
      <Icon name={icon} tone="success" size={24} />
      <Text kind="small">{label}</Text>
    </Tappable>
  ));
}

const useStyles = themed((palette) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
}));
