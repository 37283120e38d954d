import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  IllustrationBanner,
  type IllustrationBannerProps,
} from '@/components/illustrations/IllustrationBanner';
import { PageHeading } from '@/components/text/PageHeading';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing, TRANSITION_DURATION_MS } from '@/theme/tokens';

const ENTERING_ANIMATION = FadeIn.duration(TRANSITION_DURATION_MS);

export interface StepProps {
  /** Called when the step becomes taller, as it does when a follow-up question appears. */
  onExpand?: () => void;
}

interface StepLayoutProps extends StepProps {
  title: string;
  description: string;
  /** Omitted in a short window, where it would push the question's controls out of view. */
  banner?: IllustrationBannerProps;
  children: ReactNode;
}

export function StepLayout({
  title,
  description,
  banner,
  onExpand,
  children,
}: StepLayoutProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const heightRef = useRef(Infinity);
  useAnnouncement(title);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > heightRef.current) onExpand?.();
    heightRef.current = layout.height;
  }

  return (
    <Animated.View entering={ENTERING_ANIMATION} onLayout={handleLayout} style={styles.step}>
      {banner && !isShortWindow && <IllustrationBanner {...banner} />}
      <PageHeading title={title} description={description} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
});
