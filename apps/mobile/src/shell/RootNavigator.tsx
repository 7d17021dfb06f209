import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useAccount } from '../account/accountStore';
import { showWelcomeIfDue } from '../account/welcomeFlow';
import { WelcomeScreen } from '../account/WelcomeScreen';
import { ClubScreen } from '../clubs/ClubScreen';
import { InvitationScreen } from '../clubs/InvitationScreen';
import { resumeInvite } from '../clubs/pendingInvite';
import { DriveFormScreen } from '../groupDrives/DriveFormScreen';
import { GroupDriveScreen } from '../groupDrives/GroupDriveScreen';
import { ChallengeScreen } from '../compete/challenges/ChallengeScreen';
import { HuntScreen } from '../compete/hunts/HuntScreen';
import { DriveScreen } from '../drives/DriveScreen';
import { RecordScreen } from '../drives/record/RecordScreen';
import { BadgesScreen } from '../portfolio/BadgesScreen';
import { DriverScreen } from '../portfolio/DriverScreen';
import { PassesScreen } from '../portfolio/PassesScreen';
import { RoadsScreen } from '../portfolio/RoadsScreen';
import { NavigationScreen } from '../drive/NavigationScreen';
import { ResumeOffer } from '../drive/ResumeOffer';
import { RouteScreen } from '../route/RouteScreen';
import { NotificationsScreen } from '../notifications/NotificationsScreen';
import { ComposeScreen } from '../feed/ComposeScreen';
import { PostScreen } from '../feed/PostScreen';
import { BlockedScreen } from '../moderation/BlockedScreen';
import { TermsScreen } from '../moderation/TermsScreen';
import { useFlags } from '../flags/flagsStore';
import { DownloadsScreen } from '../offline/download/DownloadsScreen';
import { PitstopsScreen } from '../pitstops/PitstopsScreen';
import { CreditsScreen } from '../settings/CreditsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SuggestionsScreen } from '../suggestions/SuggestionsScreen';
import { useTheme } from '../theme/theme';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import type { StackParams } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const PRODUCT = 'Scenic Driving Route';

function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background: colors.paper } }),
    [scheme, colors],
  );
}

export function RootNavigator(): ReactNode {
  const hasHunts = useFlags(({ treasureHunts }) => treasureHunts);
  const hasPitstops = useFlags(({ pitstopGuide }) => pitstopGuide);
  useEffect(
    () => useAccount.subscribe((now, before) => now.welcomeFor && !before.welcomeFor && showWelcomeIfDue()),
    [],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => resumeInvite() || showWelcomeIfDue()}
      onStateChange={showWelcomeIfDue}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${PRODUCT}` : PRODUCT) }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Route" component={RouteScreen} />
        <Stack.Screen name="Club" component={ClubScreen} />
        <Stack.Screen name="Invitation" component={InvitationScreen} />
        <Stack.Screen name="GroupDrive" component={GroupDriveScreen} />
        <Stack.Screen name="GroupDriveForm" component={DriveFormScreen} />
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Post" component={PostScreen} />
        <Stack.Screen name="Compose" component={ComposeScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        {hasPitstops && <Stack.Screen name="Pitstops" component={PitstopsScreen} />}
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="Drive" component={DriveScreen} />
        <Stack.Screen name="Driver" component={DriverScreen} />
        <Stack.Screen name="Roads" component={RoadsScreen} />
        <Stack.Screen name="Passes" component={PassesScreen} />
        <Stack.Screen name="Badges" component={BadgesScreen} />
        <Stack.Screen name="Challenge" component={ChallengeScreen} />
        {hasHunts && <Stack.Screen name="Hunt" component={HuntScreen} />}
        <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
        <Stack.Screen
          name="Navigation"
          component={NavigationScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Blocked" component={BlockedScreen} />
      </Stack.Navigator>
      <ResumeOffer />
    </NavigationContainer>
  );
}
