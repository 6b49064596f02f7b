import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/app/CrashGuard';
import { Frame } from './src/components/app/Frame';
import { PhoneContext } from './src/hooks/useSession';
import { Entrance } from './src/navigation/Entrance';
import type { Phone, Services } from './src/services/services';
import { openPreferences, phonePreferencesSchema } from './src/services/storage/preferences';
import { openShelf } from './src/services/storage/shelf';
import { FONT_FILES } from './src/theme/tokens';

interface Props {
  services: Services;
}

// A call fails at once when offline, and its reply is forgotten with the screen that asked for it.
const asked = { networkMode: 'always', retry: false, gcTime: 0 } as const;
const queries = new QueryClient({
  defaultOptions: { queries: { ...asked, staleTime: Infinity }, mutations: asked },
});

export function App({ services }: Props) {
  const [fontsLoaded, fontsFailed] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const [phone, setPhone] = useState<Phone>();
  useEffect(() => {
    void openPreferences(openShelf(services.storage, 'phone'), phonePreferencesSchema).then(
      (phonePreferences) => setPhone({ ...services, phonePreferences }),
    );
  }, [services]);
  if (!phone || !(fontsLoaded || fontsFailed)) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PhoneContext value={phone}>
        <QueryClientProvider client={queries}>
          <Frame>
            <CrashGuard>
              <Entrance />
            </CrashGuard>
          </Frame>
        </QueryClientProvider>
      </PhoneContext>
    </SafeAreaProvider>
  );
}
