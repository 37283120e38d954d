import type { ReactNode } from 'react';
import { Illustration } from '@/components/illustrations/Illustration';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useAppNavigation } from '@/navigation/routes';
import { GUIDE_IDS, type GuideId, GUIDES } from './guides';

export function GuideList({ guideIds = GUIDE_IDS }: { guideIds?: readonly GuideId[] }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      {guideIds.map((guideId) => {
        const { title, banner } = GUIDES[guideId];
        const [, centerName] = banner.names;
        return (
          <ListRow
            key={guideId}
            title={title}
            leading={<Illustration name={centerName} size={36} />}
            onPress={() => navigation.navigate('Guide', { guideId })}
          />
        );
      })}
    </ListGroup>
  );
}
