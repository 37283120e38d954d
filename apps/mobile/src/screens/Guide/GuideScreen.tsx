import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Disclaimer } from '@/components/text/Disclaimer';
import { ArticleContent } from '@/features/guides/ArticleContent';
import { GUIDES } from '@/features/guides/guides';
import type { StackScreenProps } from '@/navigation/routes';

const DISCLAIMER = 'This guide gives information only and does not replace medical advice.';

export function GuideScreen({ navigation, route }: StackScreenProps<'Guide'>): ReactNode {
  const guide = GUIDES[route.params.guideId];

  return (
    <Screen title="Guide" onBack={navigation.goBack}>
      <ArticleContent article={guide} />
      <Disclaimer>
        {guide.sources ? `Based on ${guide.sources}. ${DISCLAIMER}` : DISCLAIMER}
      </Disclaimer>
    </Screen>
  );
}
