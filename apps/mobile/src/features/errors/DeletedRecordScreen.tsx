import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import type { IconName } from '@/components/media/Icon';
import { type TabParams, useAppNavigation } from '@/navigation/routes';

type RecordKind = 'entry' | 'recipe' | 'scan';

interface Content {
  icon: IconName;
  title: string;
  message?: string;
  actionLabel: string;
  /** The tab that the action opens. Without it, the action goes back. */
  tabName?: keyof TabParams;
}

const CONTENT_BY_KIND: Record<RecordKind, Content> = {
  entry: {
    icon: 'trash-can-outline',
    title: 'This entry has been deleted',
    actionLabel: 'Go back',
  },
  recipe: {
    icon: 'chef-hat',
    title: 'This recipe is no longer here',
    message: 'It was deleted on another device, or replaced by newer suggestions.',
    actionLabel: 'Go to Recipes',
    tabName: 'Recipes',
  },
  scan: {
    icon: 'barcode-off',
    title: 'This scan was deleted',
    message: 'It is no longer in your scan history.',
    actionLabel: 'Scan a product',
    tabName: 'Scan',
  },
};

export function DeletedRecordScreen({ kind }: { kind: RecordKind }): ReactNode {
  const navigation = useAppNavigation();
  const { actionLabel, tabName, ...content } = CONTENT_BY_KIND[kind];

  function leaveScreen(): void {
    if (tabName) navigation.popTo('Tabs', { screen: tabName });
    else navigation.goBack();
  }

  return (
    <Screen onBack={navigation.goBack}>
      <EmptyState
        {...content}
        tone="neutral"
        action={{ label: actionLabel, onPress: leaveScreen }}
      />
    </Screen>
  );
}
