import { CODE_RESEND_INTERVAL_SECONDS } from '@platesift/domain/contracts/account';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { Text } from '@/components/text/Text';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRuntime } from '@/features/session/runtimeContext';

const COUNTDOWN_REFRESH_MS = 250;

interface ResendButtonProps {
  email: string;
  codeSentAt: number;
  onResent: (codeSentAt: number) => void;
}

export function ResendButton({ email, codeSentAt, onResent }: ResendButtonProps): ReactNode {
  const { auth } = useRuntime();
  const showSnackbar = useSnackbar();
  const [remainingSeconds, setRemainingSeconds] = useState(() => getRemainingSeconds(codeSentAt));

  // The value comes from the clock, because timers pause while the user is in their mail app.
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(getRemainingSeconds(codeSentAt)),
      COUNTDOWN_REFRESH_MS,
    );
    return () => clearInterval(timer);
  }, [codeSentAt]);

  const [resendCode, isSending] = useAsyncAction(async () => {
    await auth.requestCode(email);
    showSnackbar({ message: 'We sent you a new code.' });
    onResent(Date.now());
  });

  return (
    <>
      <Text variant="detail" color="mutedText" align="center">
        No email? It may be in your junk folder.
        {remainingSeconds > 0 && `\nYou can ask for a new code in ${remainingSeconds} s.`}
      </Text>
      <Button
        label="Send a new code"
        variant="text"
        isCompact
        isDisabled={remainingSeconds > 0}
        isLoading={isSending}
        onPress={resendCode}
      />
    </>
  );
}

function getRemainingSeconds(codeSentAt: number): number {
  const elapsedSeconds = Math.floor((Date.now() - codeSentAt) / 1000);
  return Math.max(CODE_RESEND_INTERVAL_SECONDS - elapsedSeconds, 0);
}
