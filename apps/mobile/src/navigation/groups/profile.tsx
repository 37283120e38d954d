import type { GuideId } from '@/features/guides/guides';
import type { ProfileSection } from '@/features/profile/profileSections';
import { AboutScreen } from '@/screens/About/AboutScreen';
import { GuideScreen } from '@/screens/Guide/GuideScreen';
import { MedicalDisclaimerScreen } from '@/screens/MedicalDisclaimer/MedicalDisclaimerScreen';
import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { PrivacyScreen } from '@/screens/Privacy/PrivacyScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';
import { ProfileEditorScreen } from '@/screens/ProfileEditor/ProfileEditorScreen';
import { Stack } from '../Stack';

export type ProfileStackParams = {
  Onboarding: undefined;
  Profile: undefined;
  ProfileEditor: { section: ProfileSection };
  Guide: { guideId: GuideId };
  MedicalDisclaimer: undefined;
  Privacy: undefined;
  About: undefined;
};

const sharedScreens = (
  <>
    <Stack.Screen name="Guide" component={GuideScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);

/**
 * The only screens of a user who has no profile. `navigationKey` closes an open shared screen when
 * another device completes onboarding, which would otherwise leave it as the only route.
 */
export const onboardingGroup = (
  <Stack.Group navigationKey="onboarding">
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    {sharedScreens}
  </Stack.Group>
);

export const profileGroup = (
  <Stack.Group navigationKey="profile">
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <Stack.Screen name="MedicalDisclaimer" component={MedicalDisclaimerScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    {sharedScreens}
  </Stack.Group>
);
