import { type StackParams, useAppNavigation } from '@/navigation/routes';

interface ScanNavigation {
  openScanner: () => void;
  openCamera: (purpose: StackParams['LabelCamera']['purpose']) => void;
  editText: () => void;
  typeLabel: () => void;
}

export function useScanNavigation(scanId: string): ScanNavigation {
  const navigation = useAppNavigation();

  return {
    openScanner: () => navigation.popTo('Tabs', { screen: 'Scan' }),
    openCamera: (purpose) =>
      navigation.navigate('LabelCamera', { previousScanId: scanId, purpose }),
    editText: () => navigation.navigate('EditLabel', { scanId }),
    typeLabel: () => navigation.navigate('TypeLabel', { previousScanId: scanId }),
  };
}
