import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { PlateCollage } from '@/components/media/PlateCollage';
import { Disclaimer } from '@/components/text/Disclaimer';
import { Text } from '@/components/text/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { EmailForm } from './EmailForm';
import { SignOutNotice } from './SignOutNotice';

const COLLAGE_TILES = [
  { icon: 'barcode-scan', tone: 'warning' },
  { icon: 'pot-steam-outline', tone: 'accent' },
  { icon: 'chart-timeline-variant', tone: 'neutral' },
] as const;

export function WelcomeScreen(): ReactNode {
  const isShortWindow = useIsShortWindow();

  return (
    <Screen>
      <Column gap={isShortWindow ? 'lg' : 'xl'} justify="center" style={styles.content}>
        <PlateCollage tiles={COLLAGE_TILES} size={isShortWindow ? 160 : 280} />
        <Column gap="sm">
          <Text variant="display" align="center" role="heading">
            Platesift
          </Text>
          <Text color="mutedText" align="center">
            Check labels for gluten, keep a food diary and see what may not agree with you.
          </Text>
        </Column>
        <SignOutNotice />
        <EmailForm />
      </Column>
      <Disclaimer>Platesift gives information only and does not replace medical advice.</Disclaimer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
