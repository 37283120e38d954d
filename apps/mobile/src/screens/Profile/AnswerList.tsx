import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { IconName } from '@/components/media/Icon';
import { PROFILE_SECTION_TITLES, type ProfileSection } from '@/features/profile/profileSections';
import { useProfile } from '@/features/session/useRecords';
import { useAppNavigation } from '@/navigation/routes';
import type { Tone } from '@/theme/colors';
import { getAnswerSummaries } from './answerSummaries';

const ROWS: { section: ProfileSection; icon: IconName; tone: Tone }[] = [
  { section: 'gluten', icon: 'barley', tone: 'warning' },
  { section: 'ibs', icon: 'stomach', tone: 'neutral' },
  { section: 'excluded_ingredients', icon: 'cancel', tone: 'primary' },
  { section: 'symptoms', icon: 'emoticon-sick-outline', tone: 'accent' },
];

export function AnswerList(): ReactNode {
  const navigation = useAppNavigation();
  const summaries = getAnswerSummaries(useProfile());

  return (
    <ListGroup>
      {ROWS.map(({ section, icon, tone }) => (
        <ListRow
          key={section}
          icon={icon}
          tone={tone}
          title={PROFILE_SECTION_TITLES[section]}
          subtitle={summaries[section]}
          onPress={() => navigation.navigate('ProfileEditor', { section })}
        />
      ))}
    </ListGroup>
  );
}
