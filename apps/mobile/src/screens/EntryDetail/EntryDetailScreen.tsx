import { needsMedicalAdvice } from '@platesift/domain/diary';
import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { ENTRY_TYPES, getEntryTitle } from '@/features/entries/entryPresentation';
import { MedicalAdviceNotice } from '@/features/entries/MedicalAdviceNotice';
import { useDeleteEntry } from '@/features/entries/useDeleteEntry';
import { DeletedRecordScreen } from '@/features/errors/DeletedRecordScreen';
import { getErrorCodeMessage } from '@/features/errors/getErrorMessage';
import { StoredPhoto } from '@/features/photos/StoredPhoto';
import { useRecord } from '@/features/session/useRecords';
import { useToday } from '@/features/time/useCurrentTime';
import { formatDayAndTime } from '@/format/dates';
import type { StackScreenProps } from '@/navigation/routes';
import { useDiscardConfirmation } from '@/navigation/useDiscardConfirmation';
import { FoodDetails } from './FoodDetails';
import { ReactionDetails } from './ReactionDetails';

/** Longer text is set as a paragraph. */
const MAX_HEADING_LENGTH = 80;

export function EntryDetailScreen({
  navigation,
  route,
}: StackScreenProps<'EntryDetail'>): ReactNode {
  const { entryId } = route.params;
  const entry = useRecord('entries', entryId);
  const today = useToday();
  const [typedFood, setTypedFood] = useState('');
  const allowLeaving = useDiscardConfirmation(entry !== undefined && typedFood.trim() !== '');
  const deleteEntry = useDeleteEntry(() => {
    allowLeaving();
    navigation.goBack();
  });
  if (!entry) return <DeletedRecordScreen kind="entry" />;
  const title = getEntryTitle(entry);

  return (
    <Screen
      title={ENTRY_TYPES[entry.type].label}
      onBack={navigation.goBack}
      rightAction={
        <>
          <IconButton
            icon="pencil-outline"
            accessibilityLabel="Edit entry"
            onPress={() => navigation.navigate('EntryEditor', { entryId })}
          />
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            accessibilityLabel="Delete entry"
            onPress={() => deleteEntry(entryId)}
          />
        </>
      }
    >
      {entry.photoKey && <StoredPhoto photoKey={entry.photoKey} accessibilityLabel="Your photo" />}
      <Column gap="xs">
        <Text variant={title.length > MAX_HEADING_LENGTH ? 'body' : 'headline'} selectable>
          {title}
        </Text>
        <Text variant="detail" color="mutedText">
          {formatDayAndTime(entry.occurredAt, entry.utcOffsetMinutes, today)}
        </Text>
      </Column>
      {entry.syncErrorCode && (
        <Notice
          tone="danger"
          icon="cloud-alert"
          message={getErrorCodeMessage(entry.syncErrorCode)}
        />
      )}
      {entry.type === 'reaction' && <ReactionDetails entry={entry} />}
      {needsMedicalAdvice(entry) && <MedicalAdviceNotice />}
      <FoodDetails entry={entry} onChangeTypedFood={setTypedFood} />
    </Screen>
  );
}
