import { EditLabelScreen } from '@/screens/LabelEditor/EditLabelScreen';
import { TypeLabelScreen } from '@/screens/LabelEditor/TypeLabelScreen';
import { ProductResultScreen } from '@/screens/ProductResult/ProductResultScreen';
import { LabelCameraScreen } from '@/screens/Scan/LabelCameraScreen';
import { ScanHistoryScreen } from '@/screens/ScanHistory/ScanHistoryScreen';
import { Stack } from '../Stack';

export type ScanTabParams = {
  Scan: undefined;
};

export type ScanStackParams = {
  /** `canRequestRetake` is true only straight after a label's first photo. */
  ProductResult: { scanId: string; canRequestRetake?: boolean };
  /** `add_photo` keeps the photos of the previous scan. */
  LabelCamera: { previousScanId: string; purpose: 'new_photo' | 'add_photo' | 'retake' };
  TypeLabel: { previousScanId?: string };
  EditLabel: { scanId: string };
  ScanHistory: undefined;
};

export const scanGroup = (
  <Stack.Group>
    <Stack.Screen name="ProductResult" component={ProductResultScreen} />
    <Stack.Screen name="LabelCamera" component={LabelCameraScreen} />
    <Stack.Screen name="TypeLabel" component={TypeLabelScreen} />
    <Stack.Screen name="EditLabel" component={EditLabelScreen} />
    <Stack.Screen name="ScanHistory" component={ScanHistoryScreen} />
  </Stack.Group>
);
