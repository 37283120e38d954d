import type { PatternAnalysis } from '@platesift/domain/patterns';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { Sheet } from '@/components/overlays/Sheet';
import { Disclaimer } from '@/components/text/Disclaimer';
import { ExportDiaryRow } from '@/features/export/ExportDiaryRow';
import { ExportReportRow } from '@/features/export/ExportReportRow';

interface ShareSheetProps {
  analysis: PatternAnalysis;
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSheet({ analysis, isOpen, onClose }: ShareSheetProps): ReactNode {
  return (
    <Sheet title="Share your diary" isOpen={isOpen} onClose={onClose}>
      <ListGroup>
        <ExportReportRow analysis={analysis} />
        <ExportDiaryRow />
      </ListGroup>
      <Disclaimer>Both files include your symptoms and personal notes.</Disclaimer>
    </Sheet>
  );
}
