import { useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createForm, FormContext } from '../../hooks/useFormProblem';
import { useNavigate } from '../../hooks/useNavigate';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius, space, TAB_BAR_ROOM } from '../../theme/tokens';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  /** A tab has a large title, no Back, and room for the tab bar. */
  tab?: boolean;
  /** For a screen whose content scrolls by itself. */
  fixed?: boolean;
  actions?: ReactNode;
  /** The main actions, kept under the thumb and above the keyboard. */
  dock?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, subtitle, badge, tab, fixed, actions, dock, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigate();
  const [form] = useState(createForm);
  return (
    <FormContext value={form}>
      <SafeAreaView style={styles.screen}>
        <Row style={styles.header}>
          {!tab && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />}
          <Stack grow gap="none">
            <Row>
              <Text role="heading" kind={tab ? 'display' : 'title'} numberOfLines={1}>
                {title}
              </Text>
              {badge}
            </Row>
            {!!subtitle && (
              <Text kind="code" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Stack>
          {actions}
        </Row>
        {fixed ? (
          <Stack grow gap="sm" style={styles.gutter}>
            {children}
          </Stack>
        ) : (
          <FormScroll style={[styles.gutter, styles.content, tab && styles.aboveTabs]}>{children}</FormScroll>
        )}
        {!!dock && (
          <Stack gap="sm" style={styles.dock}>
            {dock}
          </Stack>
        )}
      </SafeAreaView>
    </FormContext>
  );
}

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.md },
  gutter: { paddingHorizontal: space.gutter },
  content: { gap: space.md, paddingBottom: space.gutter },
  aboveTabs: { paddingBottom: TAB_BAR_ROOM },
  dock: {
    marginHorizontal: space.lg,
    marginTop: space.xs,
    marginBottom: space.md,
    padding: space.sm,
    borderRadius: radius.sheet + 4,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
}));
