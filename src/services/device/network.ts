import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Network {
  onChange(listener: (connected: boolean) => void): () => void;
  onForeground(listener: () => void): () => void;
}

export function createNetwork(): Network {
  // The app asks its own server, so NetInfo's check against a third party's is not needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
      return () => subscription.remove();
    },
  };
}
