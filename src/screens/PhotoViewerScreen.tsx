import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { Gone } from '../components/app/Gone';
import { EmptyState, IconButton, Row, Screen } from '../components/kit';
import { usePhotoActions } from '../components/photos/usePhotoActions';
import type { Size } from '../domain/photos';
import { useItem } from '../hooks/useCatalog';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { t } from '../i18n';
import { space } from '../theme/tokens';
import type { Photo } from '../types/records';
import type { ScreenProps } from '../types/routes';

function FullPhoto({ photo, size: { width, height } }: { photo: Photo; size: Size }) {
  const uri = usePhotoUri(photo, 'photo');
  return (
    <View style={[styles.page, { width, height }]}>
      {uri === null ? (
        <EmptyState icon="phone-portrait-outline" title={t('faults.photo_elsewhere')} />
      ) : (
        <Image
          source={uri}
          accessibilityLabel=""
          contentFit="contain"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { itemId, photoId } = route.params;
  const view = useItem(itemId);
  const photos = view?.photos ?? [];
  const actionsFor = usePhotoActions();
  const [size, setSize] = useState<Size>();
  const [place, setPlace] = useState({
    index: Math.max(
      0,
      photos.findIndex(({ id }) => id === photoId),
    ),
    jumps: 0,
  });
  const index = Math.min(place.index, photos.length - 1);
  const photo = photos[index];
  if (!view || !photo) return <Gone />;

  const { rotate, crop, erase } = actionsFor(view, [photo]);
  const step = (by: number) =>
    setPlace({ index: (index + by + photos.length) % photos.length, jumps: place.jumps + 1 });
  return (
    <Screen
      fixed
      title={t('photos.place', { number: index + 1, total: photos.length })}
      dock={
        <Row style={styles.tools}>
          <IconButton bare icon="chevron-back" label={t('photos.previous')} onPress={() => step(-1)} />
          {[rotate, crop].map((action) => (
            <IconButton key={action.icon} {...action} />
          ))}
          <IconButton
            {...erase}
            onPress={() => {
              erase.onPress();
              navigation.goBack();
            }}
          />
          <IconButton bare icon="chevron-forward" label={t('photos.next')} onPress={() => step(1)} />
        </Row>
      }
    >
      <View testID="viewer" style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {size && (
          <Gallery
            key={`${photos.length}/${place.jumps}`}
            data={photos}
            initialIndex={index}
            keyExtractor={({ id }) => id}
            renderItem={(shown) => <FullPhoto photo={shown} size={size} />}
            onIndexChange={(swipedTo) => setPlace(({ jumps }) => ({ index: swipedTo, jumps }))}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginHorizontal: -space.gutter, overflow: 'hidden' },
  page: { justifyContent: 'center', pointerEvents: 'none' },
  tools: { justifyContent: 'space-between' },
});
