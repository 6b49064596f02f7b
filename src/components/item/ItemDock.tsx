import { StyleSheet } from 'react-native';
import { canPublish, type ItemView } from '../../domain/itemView';
import { useNavigate } from '../../hooks/useNavigate';
import { useOnline } from '../../hooks/useSession';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { Button, Icon, Row, Text } from '../kit';
import { needsOf } from './itemWords';

interface Props {
  view: ItemView;
}

export function ItemDock({ view }: Props) {
  const navigation = useNavigate();
  const online = useOnline();
  const needs = needsOf(view);
  return (
    <>
      {needs && (
        <Row style={styles.needs}>
          <Icon name="alert-circle-outline" tone="warning" size={18} />
          <Text grow kind="small">
            {needs}
          </Text>
        </Row>
      )}
      <Row>
        <Button
          grow
          submits
          label={t('publish.toEbay')}
          whyNot={needs || (!canPublish(view) && t('publish.already')) || (!online && t('publish.offline'))}
          onPress={() => navigation.navigate('Publish', { itemId: view.id })}
        />
        <Button grow submits kind="primary" label={t('common.save')} onPress={navigation.goBack} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ needs: { paddingHorizontal: space.md, paddingTop: space.xs } });
