import type { WindowDays } from '@platesift/domain/contracts/patterns';
import { PatternDetailScreen } from '@/screens/Patterns/PatternDetailScreen';
import { PatternsScreen } from '@/screens/Patterns/PatternsScreen';
import { PatternSummaryScreen } from '@/screens/Patterns/PatternSummaryScreen';
import { Stack } from '../Stack';

export type PatternsStackParams = {
  Patterns: undefined;
  PatternDetail: { windowDays: WindowDays; symptomKey: string; triggerId: string };
  PatternSummary: { windowDays: WindowDays };
};

export const patternsGroup = (
  <Stack.Group>
    <Stack.Screen name="Patterns" component={PatternsScreen} />
    <Stack.Screen name="PatternDetail" component={PatternDetailScreen} />
    <Stack.Screen name="PatternSummary" component={PatternSummaryScreen} />
  </Stack.Group>
);
