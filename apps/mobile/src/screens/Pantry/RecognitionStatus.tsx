import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { formatCount } from '@/format/numbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/ThemeProvider';

interface RecognitionStatusProps {
  recognizedCount: number | null;
  isPending: boolean;
  error: unknown;
  onRetry: () => void;
}

export function RecognitionStatus({
  recognizedCount,
  isPending,
  error,
  onRetry,
}: RecognitionStatusProps): ReactNode {
  const { colors } = useTheme();
  const resultMessage = recognizedCount === null ? undefined : describeResult(recognizedCount);
  useAnnouncement(resultMessage);

  if (!isPending && recognizedCount === null) {
    const cause = error ? getErrorMessage(error) : 'This photo hasn’t been read yet.';
    return (
      <Notice
        isAlert
        message={`${cause} You can still add ingredients yourself.`}
        action={{ label: 'Read the photo', icon: 'refresh', onPress: onRetry }}
      />
    );
  }

  return (
    <Row gap="sm">
      {isPending && <ActivityIndicator color={colors.primary} aria-hidden />}
      <Text variant="detail" color="mutedText">
        {resultMessage ?? 'Reading your photo. You can start adding.'}
      </Text>
    </Row>
  );
}

function describeResult(recognizedCount: number): string {
  return recognizedCount === 0
    ? 'No food spotted. Type or tap what you have.'
    : `Spotted ${formatCount(recognizedCount, 'ingredient')}. Add the rest.`;
}
