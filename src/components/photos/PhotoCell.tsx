import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { usePhotoState } from '../../hooks/usePhotoState';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import type { FaultReason } from '../../types/fault';
import type { Photo } from '../../types/records';
import { Icon, Row, Text } from '../kit';
import { CoverFlag, Thumb } from './Thumb';

const MARKS = {
  local: ['phone-portrait-outline', 'muted'],
  elsewhere: ['phone-portrait-outline', 'muted'],
  uploading: ['cloud-upload', 'warning'],
  uploaded: ['cloud-done', 'success'],
  failed: ['refresh', 'danger'],
  toDrive: ['logo-google', 'warning'],
  inDrive: ['logo-google', 'success'],
  driveFailed: ['logo-google', 'danger'],
} as const;

interface Props {
  photo: Photo;
  index: number;
  checked: boolean | undefined;
  onPress(fault: FaultReason | undefined): void;
}

export function PhotoCell({ photo, index, checked, onPress }: Props) {
  const styles = useStyles();
  const { state, reason } = usePhotoState(photo);
  const [icon, tone] = MARKS[state];
  return (
    <Sortable.Touchable
      accessible
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={`${t('photos.number', { number: index + 1 })}, ${t(`photos.states.${state}`)}`}
      onTap={() => onPress(reason)}
    >
      <Thumb photo={photo} />
      {index === 0 && <CoverFlag />}
      {checked !== undefined && (
        <View style={[styles.pill, styles.check]}>
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            tone={checked ? 'success' : 'muted'}
            size={24}
          />
        </View>
      )}
      <Row gap="xs" style={[styles.pill, styles.state]}>
        <Icon name={icon} tone={tone} size={12} />
        <Text kind="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(`photos.states.${state}`)}
        </Text>
      </Row>
    </Sortable.Touchable>
  );
}

const useStyles = themed((palette) => ({
  pill: {
    position: 'absolute',
    right: 2,
    maxWidth: '96%',
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  check: { top: 2 },
  state: { bottom: space.xs, paddingHorizontal: 6, paddingVertical: 2 },
}));
