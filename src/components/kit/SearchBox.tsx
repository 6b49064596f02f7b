import { TextInput } from 'react-native';
import { t } from '../../i18n';
import { usePalette } from '../../theme/palette';
import { themed } from '../../theme/themed';
import { radius, TARGET, type } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ label, value, onChange }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row style={styles.box}>
      <Icon name="search-outline" tone="muted" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {!!value && (
        <IconButton bare icon="close-circle" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = themed((palette) => ({
  box: {
    paddingLeft: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    fontSize: type.body.fontSize,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
