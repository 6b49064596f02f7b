import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import type { ItemView } from '../../domain/itemView';
import type { PhotoRef } from '../../domain/photos';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { Icon, Text, type IconName } from '../kit';

interface TileProps {
  uri: string | null | undefined;
  /** Without it the square fills the width it is given. */
  size?: number;
  /** Shown in place of a picture that is missing or cannot be loaded. */
  icon?: IconName;
  whole?: boolean;
}

export function Tile({ uri, size, icon = 'image-outline', whole }: TileProps) {
  const styles = useStyles();
  const [failed, setFailed] = useState<string>();
  return (
    <View style={[styles.tile, { width: size ?? '100%' }]}>
      {uri && uri !== failed ? (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit={whole ? 'contain' : 'cover'}
          onError={() => setFailed(uri)}
          style={styles.image}
        />
      ) : (
        uri !== undefined && <Icon name={icon} tone="muted" />
      )}
    </View>
  );
}

export function Thumb({ photo, size }: { photo: PhotoRef; size?: number }) {
  const uri = usePhotoUri(photo, 'thumbnail');
  return <Tile uri={uri} size={size} icon={uri ? undefined : 'phone-portrait-outline'} />;
}

/** The item's cover, or else the source's picture. */
export function Cover({
  view: {
    photos: [cover],
    values,
    item,
  },
  size,
}: {
  view: ItemView;
  size: number;
}) {
  return cover ? (
    <Thumb photo={cover} size={size} />
  ) : (
    <Tile uri={values.imageUrl} size={size} icon={item.code ? 'barcode-outline' : 'cube-outline'} />
  );
}

export function CoverFlag() {
  return (
    <Text kind="badge" tone="onFlag" style={useStyles().flag}>
      {t('photos.cover')}
    </Text>
  );
}

const useStyles = themed((palette) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
    pointerEvents: 'none',
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
  flag: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: palette.flag,
  },
}));
