import { useLayout } from '../../hooks/useExportPlan';
import { useNavigate } from '../../hooks/useNavigate';
import { usePreference } from '../../hooks/useSession';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import { Card, ListRow, SwitchRow } from '../kit';
import { useColumnChoices } from './useColumnChoices';

export function ExportChoices() {
  const navigation = useNavigate();
  const [destination] = usePreference('destination');
  const [photoLinks, setPhotoLinks] = usePreference('photoLinks');
  const [withPhotos, setWithPhotos] = usePreference('withPhotos');
  const [layout] = useLayout();
  const { current } = useColumnChoices(layout);
  return (
    <Card rows>
      {(destination === 'spreadsheet' || destination === 'workbook') && (
        <ListRow
          label={t('columns.title')}
          detail={dotted(current?.name, t('columns.count', { count: layout.columns.length }))}
          onPress={() => navigation.navigate('Columns')}
        />
      )}
      <SwitchRow label={t('exporting.photoLinks')} value={photoLinks} onChange={setPhotoLinks} />
      <SwitchRow
        label={t('exporting.withPhotos')}
        detail={t('exporting.withPhotosBody')}
        value={withPhotos}
        onChange={setWithPhotos}
      />
    </Card>
  );
}
