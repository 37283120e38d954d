import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_RESEND_INTERVAL_SECONDS, emailSchema } from '@platesift/domain/contracts/account';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/buttons/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { Column } from '@/components/layout/Column';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRuntime } from '@/features/session/runtimeContext';
import { type StackParams, useAppNavigation } from '@/navigation/routes';

type SentCode = StackParams['SignInCode'];

/** The refinement replaces the contract's technical messages with one for the user. */
const emailFieldSchema = z
  .string()
  .refine(
    (text) => emailSchema.safeParse(text).success,
    'Enter your email address, like name@example.com.',
  )
  .pipe(emailSchema);

const resolver = zodResolver(z.object({ email: emailFieldSchema }));

export function EmailForm(): ReactNode {
  const { auth } = useRuntime();
  const navigation = useAppNavigation();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { email: '' } });
  const [lastSentCode, setLastSentCode] = useState<SentCode | null>(null);

  const [submitEmail, isSending] = useAsyncAction(
    async ({ email }: { email: string }) => {
      if (lastSentCode?.email === email && isWithinResendInterval(lastSentCode)) {
        return navigation.navigate('SignInCode', lastSentCode);
      }
      await auth.requestCode(email);
      const sentCode = { email, codeSentAt: Date.now() };
      setLastSentCode(sentCode);
      navigation.navigate('SignInCode', sentCode);
    },
    { onError: (error) => setError('email', { message: getErrorMessage(error) }) },
  );
  const submitForm = handleSubmit((values) => submitEmail(values));

  return (
    <Column>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        isLabelHidden
        placeholder="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Email me a code" isLoading={isSending} onPress={submitForm} />
    </Column>
  );
}

/** The server refuses a second code during this interval, and the first one is still valid. */
function isWithinResendInterval({ codeSentAt }: SentCode): boolean {
  return Date.now() - codeSentAt < CODE_RESEND_INTERVAL_SECONDS * 1000;
}
