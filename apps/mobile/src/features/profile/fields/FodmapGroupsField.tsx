import { toggleFodmapGroup } from '@platesift/domain/profile';
import { fodmapGroupSchema } from '@platesift/domain/records';
import { FODMAP_GROUP_DESCRIPTIONS } from '@platesift/domain/sensitivities';
import type { ReactNode } from 'react';
import { InlineButton } from '@/components/buttons/InlineButton';
import { SelectionMark } from '@/components/forms/SelectionMark';
import { Illustration } from '@/components/illustrations/Illustration';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { FODMAP_ILLUSTRATIONS } from '@/features/guides/fodmapIllustrations';
import { useAppNavigation } from '@/navigation/routes';
import { useAnswerField } from '../answersForm';
import { Question } from './Question';

export function FodmapGroupsField(): ReactNode {
  const navigation = useAppNavigation();
  const { value: selectedGroups, setValue } = useAnswerField('fodmapGroups');

  return (
    <Question
      title="Which FODMAPs shall we point out?"
      description="They are sugars and fibres in everyday foods that ferment in the gut. Not sure? Keep all six."
    >
      <ListGroup>
        {fodmapGroupSchema.options.map((group) => (
          <ListRow
            key={group}
            role="checkbox"
            title={FODMAP_GROUP_DESCRIPTIONS[group].label}
            subtitle={FODMAP_GROUP_DESCRIPTIONS[group].explanation}
            leading={<Illustration name={FODMAP_ILLUSTRATIONS[group]} size={40} />}
            trailing={<SelectionMark isSelected={selectedGroups.includes(group)} />}
            isChecked={selectedGroups.includes(group)}
            onPress={() => setValue(toggleFodmapGroup(selectedGroups, group))}
          />
        ))}
      </ListGroup>
      <InlineButton
        label="More about FODMAPs"
        onPress={() => navigation.navigate('Guide', { guideId: 'fodmaps' })}
      />
    </Question>
  );
}
