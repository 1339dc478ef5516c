// Stand-ins for the phone's native parts.
import { configure } from '@testing-library/react-native';
import { PhoneFormData } from './fake-file-system';

configure({ asyncUtilTimeout: 20_000 });
globalThis.FormData = PhoneFormData;

// Syncing updates screens from real sockets and timers, at moments that no test can wrap in act().
const printError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message))) printError(message, ...rest);
};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => jest.requireActual('./photos').takePhoto()),
  launchImageLibraryAsync: jest.fn(async () => jest.requireActual('./photos').takePhoto()),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: async () => ({ release: jest.fn(), saveAsync: async () => ({ uri }) }),
    }),
  },
}));

// The mocks that these two libraries ship do not work.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
jest.mock('@gorhom/bottom-sheet', () => {
  const showChildren = ({ children }: { children: unknown }) => children;
  return { __esModule: true, default: showChildren, BottomSheetView: showChildren };
});
