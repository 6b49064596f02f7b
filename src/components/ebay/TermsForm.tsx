import type { PublishReview } from '../../hooks/usePublishReview';
import { t } from '../../i18n';
import { POLICY_KINDS, type ListingError } from '../../types/ebay';
import { Button, Card, Field, ListRow, Loadable, Notice, showChoices } from '../kit';
import { errorAt } from './listingWords';

const ICONS = { shipping: 'cube-outline', returns: 'return-up-back', payment: 'card-outline' } as const;

interface Props {
  review: PublishReview;
  errors: ListingError[];
}

export function TermsForm({ review: { policies, terms, choose }, errors }: Props) {
  return (
    <Loadable query={policies}>
      {(offered) => {
        const lacking = POLICY_KINDS.filter((kind) => !offered[kind].length).map((kind) =>
          t(`publish.policies.${kind}`).toLowerCase(),
        );
        if (lacking.length) {
          return (
            <Notice tone="warning" text={t('publish.noPolicies', { list: lacking.join(', ') })}>
              <Button
                icon="refresh"
                label={t('publish.checkAgain')}
                busy={policies.isFetching}
                onPress={policies.refetch}
              />
            </Notice>
          );
        }
        return (
          <>
            <Card rows>
              {POLICY_KINDS.map((kind) => (
                <ListRow
                  key={kind}
                  icon={ICONS[kind]}
                  label={t(`publish.policies.${kind}`)}
                  detail={offered[kind].find(({ id }) => id === terms[kind])?.name}
                  error={errorAt(errors, kind)}
                  onPress={() =>
                    showChoices(t(`publish.policies.${kind}`), {
                      options: offered[kind],
                      chosen: terms[kind],
                      onChoose: (id) => choose({ [kind]: id }),
                    })
                  }
                />
              ))}
            </Card>
            <Field
              label={t('publish.postalCode')}
              autoComplete="postal-code"
              autoCapitalize="characters"
              value={terms.postalCode ?? ''}
              error={errorAt(errors, 'postalCode')}
              onChangeText={(postalCode) => choose({ postalCode })}
            />
          </>
        );
      }}
    </Loadable>
  );
}
