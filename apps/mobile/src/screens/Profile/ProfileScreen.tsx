import { type ReactNode, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeading } from '@/components/text/SectionHeading';
import { DeleteAccountRow } from '@/features/accountDeletion/DeleteAccountRow';
import { ExportDiaryRow } from '@/features/export/ExportDiaryRow';
import { GuideList } from '@/features/guides/GuideList';
import { ProfileSwitchRow } from '@/features/profile/ProfileSwitchRow';
import { SignOutSheet } from '@/features/profile/SignOutSheet';
import { ReminderSettings } from '@/features/reminder/ReminderSettings';
import { SubscriptionSection } from '@/features/subscription/SubscriptionSection';
import type { StackScreenProps } from '@/navigation/routes';
import { AccountCard } from './AccountCard';
import { AnswerList } from './AnswerList';
import { AppearanceControl } from './AppearanceControl';

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>): ReactNode {
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen title="Profile" onBack={navigation.goBack}>
      <AccountCard />

      <SectionHeading title="Diet and symptoms" />
      <AnswerList />

      <SubscriptionSection />

      <SectionHeading title="Your diary" />
      <ListGroup>
        <ProfileSwitchRow
          fieldName="hideCalories"
          icon="eye-off-outline"
          title="Hide calories"
          subtitle="No calories or macros anywhere"
        />
        <ExportDiaryRow />
      </ListGroup>
      <ReminderSettings />

      <SectionHeading title="Appearance" />
      <AppearanceControl />

      <SectionHeading title="Guides" />
      <GuideList />

      <SectionHeading title="Platesift" />
      <ListGroup>
        <ListRow
          icon="stethoscope"
          tone="neutral"
          title="Medical disclaimer"
          onPress={() => navigation.navigate('MedicalDisclaimer')}
        />
        <ListRow
          icon="lock-outline"
          tone="neutral"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="information-outline"
          tone="neutral"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>

      <SectionHeading title="Account" />
      <ListGroup>
        <ListRow
          icon="logout"
          tone="neutral"
          title="Sign out"
          onPress={() => setIsSignOutOpen(true)}
        />
        <DeleteAccountRow />
      </ListGroup>
      <SignOutSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
        message="Your diary stays in your account. We’ll remove it from this phone, along with any unsaved draft."
      />
    </Screen>
  );
}
