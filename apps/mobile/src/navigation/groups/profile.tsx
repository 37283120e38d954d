import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { Stack } from '../Stack';

export type ProfileStackParams = {
  Onboarding: undefined;
  Profile: undefined;
};

/** The only screens of a user who has no profile. */
export const onboardingGroup = (
  <Stack.Group>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
  </Stack.Group>
);

export const profileGroup = <Stack.Group>{null}</Stack.Group>;
