import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Discover: undefined;
  Planner: undefined;
  Community: undefined;
  Compete: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Route: { id: string };
  Navigation: undefined;
  Post: { id: string };
  Compose: undefined;
  Club: { clubId: string; tab?: 'feed' | 'drives' | 'chat' | 'members' };
  Invitation: { code: string };
  GroupDrive: { id: string };
  /** With `id`, it changes that drive. */
  GroupDriveForm: { clubId: string; id?: string; routeId?: string };
  Welcome: undefined;
  Suggestions: undefined;
  Pitstops: undefined;
  Notifications: undefined;
  Settings: undefined;
  Credits: undefined;
  Record: undefined;
  Drive: { driveId: string };
  Driver: { userId: string };
  Roads: undefined;
  Passes: undefined;
  Badges: undefined;
  Challenge: { id: string };
  Hunt: { id: string };
  Downloads: undefined;
  Terms: undefined;
  Blocked: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how `useNavigation` gets its types
    interface RootParamList extends StackParams {}
  }
}
