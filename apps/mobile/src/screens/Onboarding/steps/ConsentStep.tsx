import type { ReactNode } from 'react';
import { InlineButton } from '@/components/buttons/InlineButton';
import { FieldError } from '@/components/forms/FieldError';
import { OptionCard } from '@/components/forms/OptionCard';
import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useAnswerField } from '@/features/profile/answersForm';
import { MEDICAL_DISCLAIMER } from '@/features/profile/medicalDisclaimer';
import { useSession } from '@/features/session/sessionContext';
import { useAppNavigation } from '@/navigation/routes';
import { StepLayout } from './StepLayout';

export function ConsentStep(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <StepLayout title="Before you start" description="Two things need your agreement.">
      <StatementCard
        illustration="stethoscope"
        title="Medical disclaimer"
        text={MEDICAL_DISCLAIMER}
      />
      <StatementCard
        illustration="padlock"
        title="Your health data"
        text="Your answers and diary are health data. We store them in your account so that they are backed up and reach your other devices. You can delete them at any time."
      />
      <ConsentField name="disclaimerAcceptedAt" label="I accept the medical disclaimer" />
      <ConsentField name="healthDataConsentAt" label="You may store my health data" />
      <InlineButton
        label="How we handle your data"
        onPress={() => navigation.navigate('Privacy')}
      />
    </StepLayout>
  );
}

interface StatementCardProps {
  illustration: IllustrationName;
  title: string;
  text: string;
}

function StatementCard({ illustration, title, text }: StatementCardProps): ReactNode {
  return (
    <Card gap="sm">
      <Row>
        <Illustration name={illustration} size={36} />
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
      </Row>
      <Text variant="detail">{text}</Text>
    </Card>
  );
}

interface ConsentFieldProps {
  /** The field that stores the time at which the box was checked. */
  name: 'disclaimerAcceptedAt' | 'healthDataConsentAt';
  label: string;
}

function ConsentField({ name, label }: ConsentFieldProps): ReactNode {
  const { clock } = useSession();
  const { value: acceptedAt, setValue, error } = useAnswerField(name);

  return (
    <>
      <OptionCard
        role="checkbox"
        title={label}
        isSelected={acceptedAt !== null}
        onPress={() => setValue(acceptedAt === null ? clock.getNowMs() : null)}
      />
      <FieldError message={error} />
    </>
  );
}
