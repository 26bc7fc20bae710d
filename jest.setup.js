jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000, for which the drawer uses the deprecated InteractionManager.
const { Platform, ReactNativeVersion } = require('react-native');
Platform.constants.reactNativeVersion = ReactNativeVersion;
