import type { ReactNode } from 'react';
import { IllustrationBanner } from '@/components/illustrations/IllustrationBanner';
import { Screen } from '@/components/layout/Screen';
import { PageHeading } from '@/components/text/PageHeading';
import { SectionHeading } from '@/components/text/SectionHeading';
import { GuideList } from '@/features/guides/GuideList';
import { AgreementDate } from '@/features/profile/AgreementDate';
import { MEDICAL_DISCLAIMER } from '@/features/profile/medicalDisclaimer';
import { useProfile } from '@/features/session/useRecords';
import type { StackScreenProps } from '@/navigation/routes';

export function MedicalDisclaimerScreen({
  navigation,
}: StackScreenProps<'MedicalDisclaimer'>): ReactNode {
  const { disclaimerAcceptedAt } = useProfile();

  return (
    <Screen title="Disclaimer" onBack={navigation.goBack}>
      <IllustrationBanner names={['packet', 'stethoscope', 'magnifier']} tone="neutral" />
      <PageHeading title="Not medical advice" description={MEDICAL_DISCLAIMER} />
      <AgreementDate statement="You accepted this" timeMs={disclaimerAcceptedAt} />
      <SectionHeading title="Getting medical advice" />
      <GuideList guideIds={['warning_signs', 'celiac_testing']} />
    </Screen>
  );
}
