import * as ImagePicker from 'expo-image-picker';
import { Fault } from '../../types/fault';
import type { Picture } from './imaging';

export interface Picker {
  /** In the order picked. */
  fromGallery(limit: number): Promise<Picture[]>;
  fromSystemCamera(): Promise<Picture[]>;
  /** What a picker returned after Android had ended the app behind it. */
  leftOver(): Promise<Picture[]>;
}

export function createPicker(): Picker {
  return {
    async fromGallery(limit) {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        // Zero would mean no limit.
        selectionLimit: Math.max(1, limit),
      });
      return result.assets ?? [];
    },
    async fromSystemCamera() {
      if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new Fault('camera_denied');
      return (await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })).assets ?? [];
    },
    async leftOver() {
      const result = await ImagePicker.getPendingResultAsync();
      return (result && 'assets' in result && result.assets) || [];
    },
  };
}
