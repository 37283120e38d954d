import { SIGN_IN_CODE_LENGTH } from '@platesift/domain/contracts/account';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { IconTile } from '@/components/media/IconTile';
import { Text } from '@/components/text/Text';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRuntime } from '@/features/session/runtimeContext';
import type { StackScreenProps } from '@/navigation/routes';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

export function SignInCodeScreen({ navigation, route }: StackScreenProps<'SignInCode'>): ReactNode {
  const { email, codeSentAt } = route.params;
  const { auth } = useRuntime();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const [signIn, isSigningIn] = useAsyncAction((fullCode: string) => auth.signIn(email, fullCode), {
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) void signIn(newCode);
  }

  function submitCode(): void {
    if (code.length === SIGN_IN_CODE_LENGTH) void signIn(code);
    else setErrorMessage(`Enter all ${SIGN_IN_CODE_LENGTH} digits from the email.`);
  }

  function handleCodeResent(sentAt: number): void {
    changeCode('');
    navigation.setParams({ codeSentAt: sentAt });
  }

  return (
    <Screen
      onBack={navigation.goBack}
      footer={<Button label="Sign in" isLoading={isSigningIn} onPress={submitCode} />}
    >
      <Column gap="xl">
        <Column gap="sm" align="center">
          <IconTile icon="email-outline" size={64} />
          <Text variant="headline" align="center" role="heading">
            Check your email
          </Text>
          <Text color="mutedText" align="center">
            Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
            <Text variant="bodyStrong">{email}</Text>
          </Text>
        </Column>
        <CodeField code={code} error={errorMessage} onChange={changeCode} />
        <Column gap="none">
          <ResendButton
            key={codeSentAt}
            email={email}
            codeSentAt={codeSentAt}
            onResent={handleCodeResent}
          />
          <Button label="Change address" variant="text" isCompact onPress={navigation.goBack} />
        </Column>
      </Column>
    </Screen>
  );
}
