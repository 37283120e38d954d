import { Stack } from '../Stack';

export type PatternsStackParams = {
  Patterns: undefined;
};

export const patternsGroup = <Stack.Group>{null}</Stack.Group>;
