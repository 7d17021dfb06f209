// Stand-ins for the native modules that Jest cannot load.
/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists these factories above any import */
import { jest } from '@jest/globals';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock/jest'),
  findBestLanguageTag: () => ({ languageTag: 'en' }),
  getCountry: () => 'IE',
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('../storage/rows', () => require('./memoryRows'));
// Named stand-ins keep their props, so a test can press the map and read what it was asked to draw.
jest.mock('@maplibre/maplibre-react-native', () => require('./nativeMap'));
jest.mock('victory-native', () => ({ CartesianChart: () => null }));
jest.mock('expo-audio', () => ({}));
jest.mock('react-native-compressor', () => ({ Image: { compress: async (uri: string) => uri } }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ granted: false }),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  setNotificationHandler() {},
  addNotificationResponseReceivedListener() {},
  async cancelScheduledNotificationAsync() {},
  async cancelAllScheduledNotificationsAsync() {},
  async dismissAllNotificationsAsync() {},
}));
