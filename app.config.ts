import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = 'app.shelfwren';
const PLUM = '#17142b';
const cameraPermission =
  'Shelfwren uses the camera to read barcodes and photograph your stock, such as a book you are listing.';
const photosPermission =
  'Shelfwren adds the photos you pick to an item, such as pictures of a lot you took earlier.';

/** Android caps AsyncStorage at 6 MB in all, which is about 2,000 items. */
function withRoomForRecords(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => !('key' in line) || line.key !== key),
      { type: 'property', key, value: '2048' },
    ];
    return gradle;
  });
}

export default withRoomForRecords({
  name: 'Shelfwren',
  slug: 'shelfwren',
  scheme: 'shelfwren',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: PLUM,
    },
  },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: PLUM }],
  ],
});
