import { formatMoney } from '../../domain/money';
import { sayFailure } from '../../hooks/overlays';
import { useSession } from '../../hooks/useSession';
import { useCall } from '../../hooks/useTask';
import { t } from '../../i18n';
import type { EbaySite } from '../../types/ebay';
import { ListRow, Loadable, Notice, Text } from '../kit';

interface Props {
  site: EbaySite;
  code: string;
}

export function LiveListings({ site, code }: Props) {
  const { openLink } = useSession();
  const query = useCall('ebayListings', { site, code });
  return (
    <>
      <Text kind="small">{t('prices.onEbayBody')}</Text>
      <Loadable query={query}>
        {(listings) =>
          listings.length ? (
            listings.map(({ id, title, condition, priceCents, currency, url }) => (
              <ListRow
                key={id}
                role="link"
                label={title}
                detail={condition}
                end={<Text kind="heading">{formatMoney(priceCents, currency)}</Text>}
                onPress={() => openLink(url).catch(sayFailure)}
              />
            ))
          ) : (
            <Notice text={t('prices.noneOnEbay')} />
          )
        }
      </Loadable>
    </>
  );
}
