import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Screen, Spinner } from '../components/kit';
import { useLaunchChores } from '../hooks/useLaunchChores';
import { useLoaded } from '../hooks/useSession';
import { t } from '../i18n';
import { BatchPhotosScreen } from '../screens/BatchPhotosScreen';
import { BatchScreen } from '../screens/BatchScreen';
import { BulkPublishScreen } from '../screens/BulkPublishScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { ColumnsScreen } from '../screens/ColumnsScreen';
import { DealScreen } from '../screens/DealScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { ItemScreen } from '../screens/ItemScreen';
import { ListingScreen } from '../screens/ListingScreen';
import { MovePhotosScreen } from '../screens/MovePhotosScreen';
import { PasteCodesScreen } from '../screens/PasteCodesScreen';
import { PhotosScreen } from '../screens/PhotosScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PricingScreen } from '../screens/PricingScreen';
import { PublishScreen } from '../screens/PublishScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { TitleBuilderScreen } from '../screens/TitleBuilderScreen';
import type { Routes } from '../types/routes';
import { HomeTabs } from './HomeTabs';

const Route = createNativeStackNavigator<Routes>();

function OnceLoaded({ children }: { children: ReactNode }) {
  return useLoaded() ? (
    children
  ) : (
    <Screen title={t('common.loading')}>
      <Spinner />
    </Screen>
  );
}

export function MainStack() {
  useLaunchChores();
  return (
    <Route.Navigator screenOptions={{ headerShown: false }}>
      <Route.Screen name="Tabs" component={HomeTabs} />
      <Route.Group screenLayout={({ children }) => <OnceLoaded>{children}</OnceLoaded>}>
        <Route.Screen name="Batch" component={BatchScreen} />
        <Route.Screen name="Scanner" component={ScanScreen} options={{ animation: 'fade' }} />
        <Route.Screen name="PasteCodes" component={PasteCodesScreen} />
        <Route.Screen name="Item" component={ItemScreen} />
        <Route.Screen name="Pricing" component={PricingScreen} />
        <Route.Screen name="TitleBuilder" component={TitleBuilderScreen} />
        <Route.Screen name="Photos" component={PhotosScreen} />
        <Route.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Route.Screen name="Camera" component={CameraScreen} options={{ animation: 'fade' }} />
        <Route.Screen name="MovePhotos" component={MovePhotosScreen} />
        <Route.Screen name="BatchPhotos" component={BatchPhotosScreen} />
        <Route.Screen name="Deal" component={DealScreen} />
        <Route.Screen name="Export" component={ExportScreen} />
        <Route.Screen name="Columns" component={ColumnsScreen} />
        <Route.Screen name="Publish" component={PublishScreen} />
        <Route.Screen name="BulkPublish" component={BulkPublishScreen} />
        <Route.Screen name="Listing" component={ListingScreen} />
      </Route.Group>
    </Route.Navigator>
  );
}
