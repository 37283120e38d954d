import { PROFILE_ID } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ArticleContent } from '@/features/guides/ArticleContent';
import { AgreementDate } from '@/features/profile/AgreementDate';
import { useRecord } from '@/features/session/useRecords';
import type { StackScreenProps } from '@/navigation/routes';
import { PRIVACY_ARTICLE } from './privacyArticle';

/** Also opens from onboarding, before a profile exists. */
export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactNode {
  const profile = useRecord('profiles', PROFILE_ID);

  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      <ArticleContent article={PRIVACY_ARTICLE} />
      {profile && (
        <AgreementDate
          statement="You agreed to us storing your health data"
          timeMs={profile.healthDataConsentAt}
        />
      )}
    </Screen>
  );
}
