jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  class CameraView extends Component {
    takePictureAsync = async () => ({ uri: 'shot', width: 4000, height: 3000 });
    render() {
      return null;
    }
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});
