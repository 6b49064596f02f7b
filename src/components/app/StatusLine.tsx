import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { showSheet } from '../../hooks/overlays';
import { useSession } from '../../hooks/useSession';
import { useWorkStatus } from '../../hooks/useWorkStatus';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import type { Tone } from '../../theme/palette';
import { themed } from '../../theme/themed';
import { radius, space, TARGET } from '../../theme/tokens';
import { Button, Icon, ProgressBar, Row, Tappable, Text, type IconName } from '../kit';
import { counted, WorkDetails } from './WorkDetails';

interface Props {
  /** Shown only when offline or when something has failed. */
  quiet?: boolean;
}

function headlineOf(status: ReturnType<typeof useWorkStatus>): {
  text: string;
  icon: IconName;
  tone: Tone;
  share?: number;
} {
  const { online, waiting, failed, trouble, setAside, caughtUp } = status;
  const queue = waiting.length && t('work.waiting', { list: waiting.map(counted).join(', ') });
  const failures = failed.length && t('work.failed', { what: failed.map(counted).join(', ') });
  const reason = failed[0]?.reason ?? trouble;
  if (!online)
    return { icon: 'cloud-offline-outline', tone: 'muted', text: dotted(t('work.offline'), queue, failures) };
  if (reason)
    return { icon: 'alert-circle', tone: 'danger', text: dotted(queue, failures, t(`faults.${reason}`)) };
  if (setAside)
    return {
      icon: 'alert-circle',
      tone: 'danger',
      text: dotted(queue, t('work.setAside', { count: setAside })),
    };

  const [first] = waiting;
  if (!first)
    return caughtUp
      ? { icon: 'cloud-done-outline', tone: 'success', text: t('work.allDone') }
      : { icon: 'sync', tone: 'muted', text: t('work.fetching') };
  const { kind, done, count } = first;
  const total = done + count;
  const text = dotted(
    t(`work.busy.${kind}`),
    done ? t('common.progress', { done, total }) : t('work.toGo', { count }),
  );
  return { icon: 'cloud-upload-outline', tone: 'warning', text, share: done / total };
}

export function StatusLine({ quiet }: Props) {
  const styles = useStyles();
  const session = useSession();
  const status = useWorkStatus(useIsFocused());
  const { text, icon, tone, share } = headlineOf(status);
  if (quiet && status.online && tone !== 'danger') return null;
  return (
    <Row style={styles.line}>
      <Tappable onPress={() => showSheet(t('work.title'), <WorkDetails />)} style={styles.summary}>
        <Icon name={icon} tone={tone} />
        <Text grow kind="small" numberOfLines={3}>
          {text}
        </Text>
      </Tappable>
      {!!share && (
        <View style={styles.progress}>
          <ProgressBar label={text} share={share} tone={tone} />
        </View>
      )}
      {tone === 'danger' && <Button kind="link" label={t('work.retryAll')} onPress={session.retryAll} />}
    </Row>
  );
}

const useStyles = themed((palette) => ({
  line: {
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TARGET,
    paddingVertical: space.xs,
  },
  progress: { width: 56 },
}));
