import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { BackHandler, Platform } from 'react-native';
import { App } from '../../App';
import { readSettings } from '../../src/config/settings';
import { showSheet } from '../../src/hooks/overlays';
import { UnsetScreen } from '../../src/screens/UnsetScreen';
import { Fault } from '../../src/types/fault';
import { createFakeServices, launch, pass } from '../support/fakePhone';

jest.useFakeTimers();
const [recheck, CODE] = [() => {}, '096619663712'];
let services;

beforeEach(() => {
  services = {
    ...createFakeServices(),
    auth: { onChange: (listener) => listener({ uid: 'me', email: 'me@example.test' }) },
  };
  useCameraPermissions.mockReturnValue([{ granted: true }, recheck, recheck]);
});

const wait = (seconds = 0.5) => act(() => pass(seconds));
const see = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
const camera = () => screen.UNSAFE_getByType(CameraView).props;

async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1));
    await wait();
  }
}

/** Opens the app on a phone that has already done `earlier`. */
async function open(earlier = async () => {}) {
  const before = await launch(services);
  await earlier(before);
  await pass(5);
  await before.close();
  render(<App services={services} />);
  for (let turn = 0; turn < 3; turn += 1) await wait();
}

const withPhotos = (phone) => phone.scan(CODE).then(() => phone.shoot('front', 'back'));

test('a scan as this platform reports it is looked up, photographed, priced and shared with https links', async () => {
  await open();
  await tap('Shelf', 'Scan');
  expect(camera()).toMatchObject({ responsiveOrientationWhenOrientationLocked: true, enableTorch: false });
  fireEvent(screen.UNSAFE_getByType(CameraView), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  await act(async () => {
    camera().onCameraReady();
    for (let turn = 0; turn < 5; turn += 1)
      camera().onBarcodeScanned({ type: Platform.select({ ios: 'ean13', android: 'upc_a' }), data: CODE });
  });
  await wait();
  await tap('Take a photo of Acme Drill', 'Turn the torch on', 'Zoom 1');
  expect([
    services.feedback.vibrate.mock.calls,
    services.stayAwake.mock.calls.length,
    camera(),
  ]).toMatchObject([
    [['added']],
    1,
    { enableTorch: true, zoom: Platform.select({ ios: 0.15, android: 0.3 }) },
  ]);

  await tap('Acme Drill', 'Use $38.50');
  see('Ready');
  await tap(
    'Save',
    'Close the camera',
    'Export',
    'Excel, Shopify and more',
    'Shopify products',
    'Export 1 item',
  );
  const [[name, type]] = services.files.shareExport.mock.calls;
  expect([type, String(services.files.exports.get(name))]).toEqual([
    'text/csv',
    expect.stringMatching(/Acme Drill.*38\.50.*https:\/\/media/),
  ]);
});

test('each other screen opens on an item', async () => {
  await open(withPhotos);
  await tap('Settings');
  see('Default condition');
  await tap('Batches', 'Shelf');
  const tour = [
    ['Pick or type', 'More actions', 'Price items', 'Next item'],
    ['Paste from the clipboard', 'Back', 'More actions', 'Paste a list of codes'],
    ['Pick photos', 'Back', 'More actions', 'Batch photos', 'Deal a pile'],
    ['Add a column', 'Back', 'Back', 'Export', 'Columns'],
    ['Save as default', 'Back', 'Back', 'Acme Drill', 'Title builder'],
    ['2 of 12', 'Back', 'Manage 2 photos'],
  ];
  for (const [text, ...taps] of tour) await tap(...taps).then(() => see(new RegExp(text)));
  await tap('Camera');
  expect(camera().onBarcodeScanned).toBeUndefined();
});

test('closing the scanner waits for a shot that the camera is still taking', async () => {
  await open();
  await tap('Shelf', 'Scan');
  screen.UNSAFE_getByType(CameraView).instance.takePictureAsync = () =>
    new Promise((resolve) => setTimeout(resolve, 3000, { uri: 'slow' }));
  await act(async () => camera().onCameraReady());
  await tap('Take a photo', 'Close the camera');
  expect(screen.UNSAFE_queryAllByType(CameraView)).toHaveLength(1);
  await wait(5);
  expect([screen.UNSAFE_queryAllByType(CameraView).length, [...services.objects.values()]]).toEqual([
    0,
    ['jpeg(slow)'],
  ]);
});

test('a denied camera leads to the phone’s settings', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }, recheck, recheck]);
  services.picker.fromSystemCamera.mockRejectedValue(new Fault('camera_denied'));
  await open(withPhotos);
  await tap('Shelf', 'Acme Drill', 'Camera', 'Open Settings', 'Use the phone’s camera app');
  see(/may not use the camera/);
  expect(services.openSettings).toHaveBeenCalled();
});

test('a photo picked while the system ended the app reaches its item at the next launch', async () => {
  services.picker.leftOver.mockResolvedValue([{ uri: 'picked' }]);
  await open(async (phone) => phone.preferences.setState({ pickingFor: await phone.scan(CODE) }));
  await wait(3);
  expect([...services.objects.values()]).toEqual(['jpeg(picked)']);
});

test('with no media store or eBay set up, the app says why nothing uploads and hides On eBay now', async () => {
  services.mediaStore = null;
  await open(withPhotos);
  await tap('Shelf', 'Acme Drill', 'Sold on eBay');
  expect([screen.queryByText('On eBay now'), services.openLink.mock.calls]).toEqual([
    null,
    [[expect.stringContaining('_nkw=Acme%20Drill&LH_Sold=1')]],
  ]);
  await tap('Manage 2 photos');
  see(/no photo store/);
});

test('an untitled lot is filled in from its finding, and is not marked as exported until its file is shared', async () => {
  services.files.read = () => Promise.reject(new Error('unreadable'));
  await open((phone) => phone.shoot('front'));
  await tap('Shelf', 'Export', '1 has no title', 'Fill them in one by one');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Oak\nchair');
  await tap('Next item', 'Done', 'Include photo files', 'Export 1 item');
  see(/1 photo .* is not in the ZIP/);
  await wait(3);
  expect(services.server.live('items')).toMatchObject([{ title: 'Oak chair', exportedAt: null }]);
  await tap(/\.zip$/);
  await wait(3);
  expect(services.server.live('items')).toMatchObject([{ exportedAt: expect.any(Number) }]);
});

test('an export tapped straight after a bulk edit holds that edit', async () => {
  await open(withPhotos);
  await tap(
    'Shelf',
    'Export',
    'Columns',
    'Lot sheet',
    'Done',
    '1 has no SKU or lot number',
    'Number these items',
  );
  fireEvent.changeText(screen.getByLabelText('Prefix'), 'LOT-');
  // A change from another phone has just used up the screen's redraw.
  await act(async () => {
    const other = await launch(createFakeServices(services.server));
    await other.run
      .next()
      .then(other.sync.flush)
      .then(() => pass(0));
  });
  fireEvent.press(screen.getByLabelText('Apply'));
  await tap(/^Export \d item/);
  expect(String([...services.files.exports.values()])).toContain('LOT-1');
});

test('after a restart from the scanner, Batches shows no outdated count while the records load', async () => {
  await open();
  await tap('Shelf', 'Scan', 'Next item');
  screen.unmount();
  const { getAllKeys } = services.storage;
  services.storage.getAllKeys = () => new Promise((resolve) => setTimeout(resolve, 5000)).then(getAllKeys);
  render(<App services={services} />);
  for (let turn = 0; turn < 3; turn += 1) await wait();
  see('Shelf');
  expect(screen.queryByText(/^0 items/)).toBeNull();
  await wait(6);
  see(/^1 item/);
});

test('full storage is said at once on the scanner', async () => {
  await open();
  await tap('Shelf', 'Scan');
  services.storage.writesLeft = 0;
  await tap('Next item');
  see(/storage is full/);
  see('0 items');
});

test('only on Android does the back button close a sheet', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await open();
  await tap('New batch');
  await act(async () => listen.mock.calls.at(-1)[1]());
  expect(screen.queryByLabelText('Batch name') === null).toBe(Platform.OS === 'android');
});

test('a crash offers a way back to Batches', async () => {
  await open();
  const silence = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = () => JSON.parse('');
  await act(async () => showSheet('Broken', <Broken />));
  silence.mockRestore();
  await tap('Back to Batches');
  await wait();
  see('Shelf');
});

test('a release build names each setting that it lacks', () => {
  render(<UnsetScreen names={readSettings().missing} />);
  see(/EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_FIREBASE_APP_ID/);
});
