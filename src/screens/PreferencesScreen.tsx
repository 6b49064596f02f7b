import Constants from 'expo-constants';
import { useStore } from 'zustand';
import { AccountCard } from '../components/account/AccountCard';
import { ConnectionCard } from '../components/account/ConnectionCard';
import { Card, ListRow, Notice, Screen, Segmented, showChoices, SwitchRow, Text } from '../components/kit';
import { create } from '../domain/changes';
import { EBAY_SITES } from '../domain/ebay/sites';
import { CONDITION_NAMES } from '../domain/itemValues';
import { useDefaults } from '../hooks/useCatalog';
import { useCommit } from '../hooks/useCommit';
import { useNavigate } from '../hooks/useNavigate';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { dotted } from '../i18n/phrases';
import { ebaySiteSchema, type EbaySite } from '../types/ebay';
import { SETTINGS_ID, type Fields } from '../types/records';

const siteName = (site: EbaySite) => dotted(t(`settings.sites.${site}`), EBAY_SITES[site].currency);

export function PreferencesScreen() {
  const navigation = useNavigate();
  const { phonePreferences, mediaStore } = useSession();
  const { theme, beep, vibrate } = useStore(phonePreferences);
  const { site, condition, template } = useDefaults();
  const commit = useCommit();
  const set = (fields: Fields<'settings'>) => commit([create('settings', SETTINGS_ID, fields)]);

  const chooseSite = () =>
    showChoices(t('settings.site'), {
      options: ebaySiteSchema.options.map((id) => ({ id, name: siteName(id) })),
      chosen: site,
      onChoose: (ebaySite) => set({ ebaySite }),
      footer: <Text kind="small">{t('settings.siteBody')}</Text>,
    });

  return (
    <Screen tab title={t('settings.title')}>
      <Text kind="label">{t('settings.connections')}</Text>
      <ConnectionCard provider="ebay" />
      <ConnectionCard provider="drive" />
      {!mediaStore && <Notice text={t('photos.noStore')} />}

      <Text kind="label">{t('settings.newItems')}</Text>
      <Card rows>
        <ListRow
          icon="globe-outline"
          label={t('settings.site')}
          detail={siteName(site)}
          onPress={chooseSite}
        />
        <ListRow
          icon="construct-outline"
          label={t('settings.pattern')}
          detail={template}
          onPress={() => navigation.navigate('TitleBuilder', { itemIds: [] })}
        />
      </Card>
      <Text kind="label">{t('settings.condition')}</Text>
      <Segmented
        label={t('settings.condition')}
        options={CONDITION_NAMES}
        value={condition}
        onChange={(defaultCondition) => set({ defaultCondition })}
      />

      <Text kind="label">{t('settings.theme')}</Text>
      <Segmented
        label={t('settings.theme')}
        options={t('settings.themes', { returnObjects: true })}
        value={theme}
        onChange={(value) => phonePreferences.setState({ theme: value })}
      />
      <Card rows>
        <SwitchRow
          label={t('settings.beep')}
          value={beep}
          onChange={(value) => phonePreferences.setState({ beep: value })}
        />
        <SwitchRow
          label={t('settings.vibrate')}
          value={vibrate}
          onChange={(value) => phonePreferences.setState({ vibrate: value })}
        />
      </Card>

      <Text kind="label">{t('settings.account')}</Text>
      <AccountCard />
      <Text kind="code" centred>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
