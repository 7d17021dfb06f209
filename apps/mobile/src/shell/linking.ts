import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { webAppUrl } from '../api/serverUrl';
import type { StackParams } from './screens';

/** The browser hands over its whole path; a phone hands over what follows a prefix. */
const basePath = Platform.OS === 'web' ? new URL(webAppUrl).pathname.slice(1) : '';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['scenic://', webAppUrl],
  config: {
    path: basePath || undefined,
    // A screen that was opened by a link still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Discover: '', Planner: 'planner', Community: 'community', Compete: 'compete', Profile: 'profile' },
      },
      Route: 'routes/:id',
      Post: 'posts/:id',
      Compose: 'compose',
      Club: 'clubs/:clubId',
      Invitation: 'join/:code',
      GroupDrive: 'group-drives/:id',
      GroupDriveForm: 'clubs/:clubId/schedule',
      Welcome: 'welcome',
      Suggestions: 'suggestions',
      Pitstops: 'pitstops',
      Notifications: 'notifications',
      Navigation: 'drive',
      Settings: 'settings',
      Credits: 'credits',
      Record: 'record',
      Drive: 'drives/:driveId',
      Driver: 'drivers/:userId',
      Roads: 'drives',
      Passes: 'passes',
      Badges: 'badges',
      Challenge: 'challenges/:id',
      Hunt: 'hunts/:id',
      Downloads: 'downloads',
      Terms: 'terms',
      Blocked: 'blocked',
    },
  },
};
