import { useState } from 'react';
import { nameOf } from '../components/item/itemWords';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  List,
  Row,
  Screen,
  Segmented,
  Stepper,
  Text,
} from '../components/kit';
import { Tile } from '../components/photos/Thumb';
import { filterItems } from '../domain/itemQuery';
import { deal } from '../domain/photos';
import { sayFailure } from '../hooks/overlays';
import { reportPictures } from '../hooks/usePictures';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { dealPictures } from '../services/photos/addPictures';
import type { Picture } from '../services/photos/imaging';
import { LIMITS } from '../types/limits';
import type { ScreenProps } from '../types/routes';

/** Android's picker refuses to open with a higher limit. */
const MOST_PICKED = 100;

export function DealScreen({ navigation, route }: ScreenProps<'Deal'>) {
  const { batchId } = route.params;
  const session = useSession();
  const { saving } = session.photoIntake.state.getState();
  const bare = filterItems(session.catalog.itemsOf(batchId), 'no_photo').filter(
    ({ id }) => !saving.includes(id),
  );
  const [pile, setPile] = useState<Picture[]>([]);
  const [each, setEach] = useState(3);
  const [sizes, setSizes] = useState<Record<number, number>>({});
  const [into, setInto] = useState<'bare' | 'fresh'>(bare.length ? 'bare' : 'fresh');

  const hands = deal(pile, (index) => sizes[index] ?? each);
  const targets = into === 'bare' ? bare : [];
  const pick = () =>
    session.picker.fromGallery(MOST_PICKED).then((more) => setPile([...pile, ...more]), sayFailure);

  function confirm() {
    dealPictures(
      session,
      batchId,
      targets.map(({ id }) => id),
      hands,
    ).then(reportPictures, sayFailure);
    setPile([]);
    navigation.goBack();
  }

  if (!pile.length) {
    return (
      <Screen
        title={t('photos.deal')}
        dock={<Button kind="primary" icon="images-outline" label={t('photos.pick')} onPress={pick} />}
      >
        <EmptyState icon="copy-outline" title={t('photos.dealTitle')} body={t('photos.dealBody')} />
      </Screen>
    );
  }

  const renderHand = ({ index }: { index: number }) => {
    const hand = hands[index]!;
    const resize = (by: number) => setSizes({ ...sizes, [index]: hand.length + by });
    return (
      <Card testID="hand" gap="xs">
        <Row gap="xs">
          <Text grow kind="action" numberOfLines={2}>
            {targets[index]
              ? nameOf(targets[index])
              : t('photos.newItem', { number: index - targets.length + 1 })}
          </Text>
          <IconButton
            icon="remove"
            label={t('photos.fewer')}
            whyNot={hand.length === 1 && t('photos.atLeastOne')}
            onPress={() => resize(-1)}
          />
          <Text kind="code" centred style={{ minWidth: 20 }}>
            {hand.length}
          </Text>
          <IconButton
            icon="add"
            label={t('photos.oneMore')}
            whyNot={hand.length === LIMITS.photos && t('faults.photo_limit')}
            onPress={() => resize(1)}
          />
        </Row>
        <Row wrap gap="xs">
          {hand.map(({ uri }, place) => (
            <Tile key={place} uri={uri} size={59} />
          ))}
        </Row>
      </Card>
    );
  };

  return (
    <Screen
      fixed
      title={t('photos.deal')}
      subtitle={t('photos.total', { count: pile.length })}
      actions={<IconButton icon="images-outline" label={t('photos.pickMore')} onPress={pick} />}
      dock={
        <Button
          submits
          kind="primary"
          label={t('photos.dealTo', { count: hands.length })}
          onPress={confirm}
        />
      }
    >
      {bare.length > 0 && (
        <Segmented
          label={t('photos.dealInto')}
          options={t('photos.into', { returnObjects: true })}
          value={into}
          onChange={setInto}
        />
      )}
      <Stepper label={t('photos.each')} max={LIMITS.photos} value={each} onChange={setEach} />
      <List data={hands.map((_, index) => ({ id: String(index) }))} renderItem={renderHand} />
    </Screen>
  );
}
