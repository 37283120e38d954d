import { appendTranscript } from '@platesift/domain/diary';
import { type EntryType, MAX_ENTRY_TEXT_LENGTH } from '@platesift/domain/records';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { InlineButton } from '@/components/buttons/InlineButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Row } from '@/components/layout/Row';
import { PhotoSourceSheet } from '@/features/photos/PhotoSourceSheet';
import { StoredPhoto } from '@/features/photos/StoredPhoto';
import { EntryTimeField } from './EntryTimeField';
import type { EntryFieldProps } from './useEntryForm';
import { useVoiceCapture } from './useVoiceCapture';
import { VoiceNotice } from './VoiceNotice';

const PROMPTS: Record<EntryType, { label: string; placeholder: string }> = {
  meal: { label: 'What did you eat?', placeholder: 'What did you eat?' },
  drink: { label: 'What did you drink?', placeholder: 'What did you drink?' },
  reaction: { label: 'Your note', placeholder: 'Add a note (optional)' },
  note: { label: 'Your note', placeholder: 'Sleep, stress, medicines…' },
};

/** The entry's text, with the controls that attach a photo and dictate into it. */
export function EntryTextField({
  control,
  type,
}: EntryFieldProps & { type: EntryType }): ReactNode {
  const { value: text, onChange: setText } = useController({ control, name: 'text' }).field;
  const { value: photoKey, onChange: setPhotoKey } = useController({
    control,
    name: 'photoKey',
  }).field;
  const { value: voiceTranscript, onChange: setVoiceTranscript } = useController({
    control,
    name: 'voiceTranscript',
  }).field;
  const { status, startCapture, stopCapture } = useVoiceCapture();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const isListening = status === 'listening';

  // Each transcript replaces the previous one, so it is appended to the values at the start.
  function startDictation(): void {
    Keyboard.dismiss();
    startCapture((transcript) => {
      const newText = appendTranscript(text, transcript);
      setText(newText);
      setVoiceTranscript(appendTranscript(voiceTranscript ?? '', transcript));
      if (newText.length >= MAX_ENTRY_TEXT_LENGTH) stopCapture();
    });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        {...PROMPTS[type]}
        isLabelHidden
        isLarge={type !== 'reaction'}
        multiline
        readOnly={isListening}
        footer={
          <>
            {photoKey && (
              <Row>
                <StoredPhoto photoKey={photoKey} size={72} accessibilityLabel="Attached photo" />
                <Row>
                  <InlineButton
                    icon="close"
                    label="Remove photo"
                    tone="neutral"
                    onPress={() => setPhotoKey(null)}
                  />
                </Row>
              </Row>
            )}
            <Row gap="sm">
              <Row isFlexible>
                {type !== 'reaction' && <EntryTimeField control={control} label="Time" />}
              </Row>
              <IconButton
                icon="camera-outline"
                accessibilityLabel={photoKey ? 'Replace photo' : 'Add photo'}
                onPress={() => setIsPhotoSheetOpen(true)}
              />
              <IconButton
                icon={isListening ? 'stop' : 'microphone-outline'}
                variant={isListening ? 'solid' : 'tinted'}
                accessibilityLabel={isListening ? 'Stop listening' : 'Log by voice'}
                onPress={isListening ? stopCapture : startDictation}
              />
            </Row>
          </>
        }
      />
      <VoiceNotice status={status} />
      <PhotoSourceSheet
        isOpen={isPhotoSheetOpen}
        onClose={() => setIsPhotoSheetOpen(false)}
        onPhotoAdded={setPhotoKey}
      />
    </>
  );
}
