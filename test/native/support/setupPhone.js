const { configure } = require('@testing-library/react-native');
const { NodeXmlHttpRequest } = require('../../support/NodeXmlHttpRequest');
require('react-native-gesture-handler/jestSetup');

// Firebase's React Native builds reach the emulators through Node's network stack.
Object.assign(global, global.nodeGlobals, { XMLHttpRequest: NodeXmlHttpRequest });
configure({ asyncUtilTimeout: 30_000 });

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
