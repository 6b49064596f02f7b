import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Batches: undefined; Settings: undefined };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** With `only`, the list is narrowed to the items that an export finding names. */
  Batch: { batchId: string; only?: { label: string; itemIds: string[] } };
  Scanner: { batchId: string };
  PasteCodes: { batchId: string };
  Item: { itemId: string; isNew?: boolean };
  Pricing: { itemIds: string[] };
  TitleBuilder: { itemIds: string[] };
  Photos: { itemId: string };
  PhotoViewer: { itemId: string; photoId: string };
  Camera: { itemId: string };
  MovePhotos: { itemId: string; photoIds: string[] };
  BatchPhotos: { batchId: string };
  Deal: { batchId: string };
  Export: { batchId: string; part?: { kind: 'filter' | 'selection'; itemIds: string[] } };
  Columns: undefined;
  Publish: { itemId: string };
  BulkPublish: { itemIds: string[] };
  Listing: { itemId: string; needsWeight: boolean };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = ScreenProps<keyof Routes>['navigation'];
