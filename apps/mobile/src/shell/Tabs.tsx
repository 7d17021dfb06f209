import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompeteScreen } from '../compete/CompeteScreen';
import { DiscoverScreen } from '../discover/DiscoverScreen';
import { CommunityScreen } from '../feed/CommunityScreen';
import { PlannerScreen } from '../planner/PlannerScreen';
import { ProfileScreen } from '../profile/ProfileScreen';
import { useIsWide } from '../theme/theme';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { type Glyph, Icon } from '../ui/Icon';
import type { TabParams } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const tab = (title: string, icon: Glyph) => ({
  title,
  tabBarIcon: ({ focused }: { focused: boolean }) => <Icon icon={icon} size={22} color={focused ? 'ink' : 'inkSoft'} />,
});

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Discover" component={DiscoverScreen} options={tab(t('common.tabs.discover'), MapIcon)} />
      <Tab.Screen name="Planner" component={PlannerScreen} options={tab(t('common.tabs.planner'), Route)} />
      <Tab.Screen name="Community" component={CommunityScreen} options={tab(t('feed.community'), Users)} />
      <Tab.Screen name="Compete" component={CompeteScreen} options={tab(t('compete.title'), Trophy)} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={tab(t('common.tabs.profile'), UserRound)} />
    </Tab.Navigator>
  );
}
