import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { fold } from '../../domain/text';
import { closing, showSheet } from '../../hooks/overlays';
import { t } from '../../i18n';
import { ListRow } from './ListRow';
import { SearchBox } from './SearchBox';
import { Text } from './Text';

const SEARCH_FROM = 10;
const MOST_SHOWN = 40;

interface Props<T> {
  options: { id: T; name: string; detail?: string }[];
  chosen?: T | null;
  onChoose(id: T): unknown;
  footer?: ReactNode;
}

function Choices<T>({ options, chosen, onChoose, footer }: Props<T>) {
  const [query, setQuery] = useState('');
  const matches = options.filter(({ name }) => fold(name).includes(fold(query.trim())));
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <SearchBox label={t('common.search')} value={query} onChange={setQuery} />
      )}
      <View>
        {matches.slice(0, MOST_SHOWN).map(({ id, name, detail }) => (
          <ListRow
            key={String(id)}
            role="radio"
            label={name}
            detail={detail}
            checked={id === chosen}
            onPress={closing(() => onChoose(id))}
          />
        ))}
      </View>
      {matches.length > MOST_SHOWN && (
        <Text kind="small">{t('common.moreChoices', { count: matches.length - MOST_SHOWN })}</Text>
      )}
      {footer}
    </>
  );
}

export function showChoices<T>(title: string, props: Props<T>): void {
  showSheet(title, <Choices {...props} />);
}
