import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { SheetHost } from '../components/app/SheetHost';
import { useAccountSession } from '../hooks/useAccountSession';
import { SessionContext, usePhone } from '../hooks/useSession';
import { SignInScreen } from '../screens/SignInScreen';
import { usePalette } from '../theme/palette';
import { MainStack } from './MainStack';

/** Sign in, or the signed-in account's screens. */
export function Entrance() {
  const session = useAccountSession(usePhone());
  const { background, scheme } = usePalette();
  if (session === null) return <SignInScreen />;
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <NavigationContainer
        documentTitle={{ enabled: false }}
        theme={{ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background } }}
      >
        <SheetHost>
          <MainStack />
        </SheetHost>
      </NavigationContainer>
    </SessionContext>
  );
}
