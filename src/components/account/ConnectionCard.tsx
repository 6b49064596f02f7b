import { say, showSheet } from '../../hooks/overlays';
import { useRecord } from '../../hooks/useCatalog';
import { useOnline, useSession } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import { connect } from '../../services/connections/connect';
import type { Provider } from '../../types/records';
import { Button, Card, Icon, ListRow, Row, showConfirm, Stack, Text } from '../kit';
import { DriveFolders } from './DriveFolders';

interface Props {
  provider: Provider;
}

export function ConnectionCard({ provider }: Props) {
  const session = useSession();
  const online = useOnline();
  const { connected, expired, accountName, folderName } = useRecord('connections', provider) ?? {};
  const name = t(`settings.providers.${provider}`);

  const link = useTask(async () => {
    const outcome = await connect(session, provider);
    say(t(outcome === 'connected' ? 'settings.linked' : 'settings.notLinked', { name }));
  });
  const unlink = useTask(() => session.call('disconnect', { provider }).then(session.sync.flush));
  const action = t(connected ? 'settings.disconnect' : expired ? 'settings.reconnect' : 'settings.connect');
  const askToUnlink = () =>
    showConfirm(`${action} ${name}`, {
      body: t(`settings.unlinkBody.${provider}`),
      action,
      onConfirm: unlink.mutate,
    });

  return (
    <Card gap="none">
      <Row gap="md">
        <Icon name={provider === 'ebay' ? 'pricetags-outline' : 'logo-google'} />
        <Stack grow gap="none">
          <Text>{name}</Text>
          <Text kind="small" tone={connected ? 'success' : expired ? 'danger' : 'muted'}>
            {connected
              ? t('settings.connectedAs', { name: accountName })
              : t(expired ? 'settings.expired' : 'settings.unconnected')}
          </Text>
        </Stack>
        <Button
          label={action}
          name={`${action} ${name}`}
          busy={link.isPending || unlink.isPending}
          whyNot={!online && t('faults.offline')}
          onPress={connected ? askToUnlink : link.mutate}
        />
      </Row>
      {connected && provider === 'drive' && (
        <ListRow
          icon="folder-outline"
          label={t('settings.folder')}
          detail={folderName}
          error={folderName ? undefined : t('settings.noFolder')}
          onPress={() => showSheet(t('settings.folder'), <DriveFolders />)}
        />
      )}
    </Card>
  );
}
