import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's back button does this instead of leaving the screen. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, [active]);
}
