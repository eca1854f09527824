const { configure } = require('@testing-library/react-native');

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

// The first render in a file also compiles the routes.
jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));

// On Android, importing the picker requires its native modules.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// FlashList renders no row until native layout has measured it.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('./FakeFlashList').FakeFlashList }));

// The preset's Modal omits `onDismiss`, which iOS calls once a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component } = require('react');
  class FakeModal extends Component {
    componentDidUpdate(previousProps) {
      const isIos = require('react-native').Platform.OS === 'ios';
      if (isIos && previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }

    render() {
      return this.props.visible ? this.props.children : null;
    }
  }
  return { __esModule: true, default: FakeModal };
});
