import { PROFILE_ID } from '@platesift/domain/records';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SheetProvider } from '@/components/overlays/SheetProvider';
import { PaywallSheet } from '@/features/paywall/PaywallSheet';
import { TimerWatcher } from '@/features/recipes/timers/TimerWatcher';
import { useRecord } from '@/features/session/useRecords';
import { useNavigationTheme } from '@/theme/navigationTheme';
import { diaryGroup } from './groups/diary';
import { pantryGroup } from './groups/pantry';
import { patternsGroup } from './groups/patterns';
import { onboardingGroup, profileGroup } from './groups/profile';
import { recipesGroup } from './groups/recipes';
import { scanGroup } from './groups/scan';
import { signInGroup } from './groups/signIn';
import { venuesGroup } from './groups/venues';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

const mainScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {diaryGroup}
    {scanGroup}
    {recipesGroup}
    {pantryGroup}
    {venuesGroup}
    {patternsGroup}
    {profileGroup}
  </>
);

export function SignedOutNavigator(): ReactNode {
  return <RootNavigator screens={signInGroup} />;
}

export function SignedInNavigator(): ReactNode {
  const hasProfile = useRecord('profiles', PROFILE_ID) !== undefined;

  return (
    <RootNavigator screens={hasProfile ? mainScreens : onboardingGroup}>
      <PaywallSheet />
      <TimerWatcher />
    </RootNavigator>
  );
}

interface RootNavigatorProps {
  screens: ReactNode;
  /** Components that stay mounted on every screen, and may navigate or open sheets. */
  children?: ReactNode;
}

function RootNavigator({ screens, children }: RootNavigatorProps): ReactNode {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{screens}</Stack.Navigator>
        {children}
      </SheetProvider>
    </NavigationContainer>
  );
}
