import { assessScan, isWarning } from '@platesift/domain/gluten';
import { canConfirmClaim, getNextAction } from '@platesift/domain/scans';
import { findExcludedLabelIngredients, getLabelFodmapNotes } from '@platesift/domain/sensitivities';
import { type ReactNode, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { IconButton } from '@/components/buttons/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Disclaimer } from '@/components/text/Disclaimer';
import { getErrorCodeMessage } from '@/features/errors/getErrorMessage';
import { LabelPhotos } from '@/features/scans/LabelPhotos';
import { SensitivityNotes } from '@/features/sensitivities/SensitivityNotes';
import { useProfile } from '@/features/session/useRecords';
import { FindingList } from '@/features/verdict/FindingList';
import { LabelTextCard } from '@/features/verdict/LabelTextCard';
import { VerdictCard } from '@/features/verdict/VerdictCard';
import { useAppNavigation } from '@/navigation/routes';
import type { Scan } from '@/stores/scans/scanRecords';
import { ClaimSwitch } from './ClaimSwitch';
import { PartialListCard } from './PartialListCard';
import { ProductDetails } from './ProductDetails';
import { ResultFooter } from './ResultFooter';
import { getTip } from './tips';
import { useScanNavigation } from './useScanNavigation';
import { useVerdictFeedback } from './useVerdictFeedback';

/** A longer text would push the reasons for a warning off the screen. */
const MAX_LEADING_TEXT_LENGTH = 300;

interface ScanResultProps {
  scan: Scan;
  canRequestRetake: boolean;
}

export function ScanResult({ scan, canRequestRetake }: ScanResultProps): ReactNode {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const { editText } = useScanNavigation(scan.id);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const assessment = assessScan(scan, profile);
  const { outcome } = assessment;
  const nextAction = getNextAction(scan, assessment, canRequestRetake);
  useVerdictFeedback(assessment);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [outcome]);

  const text = scan.ingredientsText;
  const photos = <LabelPhotos photoKeys={scan.labelPhotoKeys} />;
  const findings = <FindingList assessment={assessment} />;
  const areFindingsFirst = isWarning(outcome) && text.length > MAX_LEADING_TEXT_LENGTH;
  const canEdit = scan.source !== 'product_record' && text !== '';

  return (
    <Screen
      title={scan.productName ?? 'Result'}
      onBack={navigation.goBack}
      rightAction={
        canEdit && <IconButton icon="pencil" accessibilityLabel="Edit text" onPress={editText} />
      }
      footer={<ResultFooter scan={scan} nextAction={nextAction} />}
      scrollRef={scrollRef}
    >
      <VerdictCard
        assessment={assessment}
        settings={profile}
        tip={getTip(scan, assessment, nextAction)}
        isCompact={nextAction === 'confirm'}
      />
      {scan.productRecord?.hasConflict && (
        <Notice tone="warning" message="Reports differ: check the packet." />
      )}
      {canConfirmClaim(scan, profile) && <ClaimSwitch scan={scan} />}
      {areFindingsFirst && findings}
      {text !== '' && (
        <LabelTextCard
          text={text}
          assessment={assessment}
          settings={profile}
          uncertainRanges={scan.uncertainRanges}
        />
      )}
      {/* The text precedes the photo, so that a short screen shows what the user is confirming. */}
      {!isWarning(outcome) && photos}
      {!areFindingsFirst && findings}
      <SensitivityNotes
        fodmapNotes={getLabelFodmapNotes(text, profile)}
        excludedIngredients={findExcludedLabelIngredients(text, profile)}
      />
      <Disclaimer>
        Always check the packaging. This is information only, not medical advice.
      </Disclaimer>
      {isWarning(outcome) && photos}
      {isWarning(outcome) && <PartialListCard scan={scan} />}
      {scan.syncErrorCode && (
        <Notice tone="warning" message={getErrorCodeMessage(scan.syncErrorCode)} />
      )}
      <ProductDetails scan={scan} nextAction={nextAction} />
    </Screen>
  );
}
