import { compact, uniq } from 'es-toolkit';
import { useItemEdit } from '../../hooks/useItemEdit';
import { t } from '../../i18n';
import type { Aspect, ListingError } from '../../types/ebay';
import { LIMITS } from '../../types/limits';
import type { Item } from '../../types/records';
import { IconButton, Notice, showChoices, TextField } from '../kit';
import { errorAt } from './listingWords';

interface Props {
  item: Item;
  aspects: Aspect[];
  errors: ListingError[];
}

/** The item specifics that the category requires, that eBay has asked for, or that the item already has. */
export function Specifics({ item, aspects, errors }: Props) {
  const set = useItemEdit(item.id);
  const specifics = item.specifics ?? {};
  const required = [
    ...aspects.filter((aspect) => aspect.required).map(({ name }) => name),
    ...compact(errors.map(({ aspect }) => aspect)),
  ];
  const general = errorAt(errors, 'specifics');

  return (
    <>
      {general && <Notice tone="danger" text={general} />}
      {uniq([...required, ...Object.keys(specifics)]).map((name) => {
        const options =
          aspects
            .find((aspect) => aspect.name === name)
            ?.values.map((value) => ({ id: value, name: value })) ?? [];
        const onChange = (value: string) => set({ specifics: { ...specifics, [name]: value } });
        return (
          <TextField
            key={name}
            label={name}
            note={required.includes(name) ? t('publish.required') : undefined}
            limit={LIMITS.attribute}
            error={errorAt(errors, 'specifics', name)}
            value={specifics[name] ?? ''}
            onChange={onChange}
            after={
              options.length > 0 && (
                <IconButton
                  bare
                  icon="chevron-down"
                  label={t('publish.pickValue', { name })}
                  onPress={() => showChoices(name, { options, chosen: specifics[name], onChoose: onChange })}
                />
              )
            }
          />
        );
      })}
    </>
  );
}
