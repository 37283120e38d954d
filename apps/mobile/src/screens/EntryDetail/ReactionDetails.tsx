import type { DiaryEntryFields } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { ENTRY_TYPES } from '@/features/entries/entryPresentation';
import { SeverityMeter } from '@/features/entries/SeverityMeter';
import { STOOL_TYPES, StoolDrawing } from '@/features/entries/StoolDrawing';

export function ReactionDetails({ entry }: { entry: DiaryEntryFields }): ReactNode {
  const { reactions, stoolType, text } = entry;

  return (
    <ListGroup>
      {reactions.map(({ symptom, severity }) => (
        <ListRow key={symptom} icon={ENTRY_TYPES.reaction.icon} tone="accent" title={symptom}>
          <SeverityMeter severity={severity} />
        </ListRow>
      ))}
      {stoolType !== null && (
        <ListRow
          icon="toilet"
          tone="accent"
          title={`Stool type ${stoolType}`}
          subtitle={STOOL_TYPES[stoolType - 1]?.description}
          trailing={<StoolDrawing stoolType={stoolType} />}
        />
      )}
      {text !== '' && <ListRow icon={ENTRY_TYPES.note.icon} tone="neutral" title={text} />}
    </ListGroup>
  );
}
