import type { NextAction } from '@platesift/domain/scans';
import type { ReactNode } from 'react';
import { type Action, Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { ProgressCard } from '@/features/scans/ProgressCard';
import type { Scan } from '@/stores/scans/scanRecords';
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

  if (progress) return <ProgressCard {...progress} />;
  if (nextAction === 'confirm') return <ListConfirmation scan={scan} isPrimary />;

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
