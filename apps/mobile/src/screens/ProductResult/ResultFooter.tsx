import type { NextAction } from '@platesift/domain/scans';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { ProgressCard } from '@/features/scans/ProgressCard';
import type { Scan } from '@/stores/scans/scanRecords';
import { useTheme } from '@/theme/ThemeProvider';
import { GUTTER, spacing } from '@/theme/tokens';
import { ListConfirmation } from './ListConfirmation';
import { useAddToDiary } from './useAddToDiary';
import { useRepeatScan } from './useRepeatScan';
import { useScanNavigation } from './useScanNavigation';

interface ResultFooterProps {
  scan: Scan;
  nextAction: NextAction | null;
}

export function ResultFooter({ scan, nextAction }: ResultFooterProps): ReactNode {
  const { openScanner, openCamera, editText, typeLabel } = useScanNavigation(scan.id);
  const { repeatScan, isRepeating, progress } = useRepeatScan(scan, typeLabel);
  const addToDiary = useAddToDiary(scan);
  const { colors } = useTheme();

  if (progress) return <ProgressCard {...progress} />;
  if (nextAction === 'confirm') {
    return (
      <View style={[styles.confirmation, { borderColor: colors.border }]}>
        <ListConfirmation scan={scan} isPrimary />
      </View>
    );
  }

  const actions: Record<Exclude<NextAction, 'confirm'>, Action> = {
    repeat_lookup: { label: 'Look up again', onPress: repeatScan },
    repeat_reading: { label: 'Read again', onPress: repeatScan },
    photograph: { label: 'Photograph label', onPress: () => openCamera('new_photo') },
    retake: { label: 'Retake photo', onPress: () => openCamera('retake') },
    edit: { label: 'Edit the list', onPress: editText },
    type: { label: 'Type the label', onPress: typeLabel },
  };
  const action = nextAction ? actions[nextAction] : { label: 'Add to diary', onPress: addToDiary };

  return (
    <ButtonRow>
      <Button label="Rescan" variant="secondary" onPress={openScanner} />
      <Button {...action} isLoading={isRepeating} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  // Draws a rule along the footer's top edge, between the question and the scrolling text.
  confirmation: {
    marginTop: -spacing.md,
    marginHorizontal: -GUTTER,
    paddingTop: spacing.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
  },
});
