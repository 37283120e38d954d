import { Stack } from '../Stack';

export type PantryStackParams = {
  Pantry: undefined;
};

export const pantryGroup = <Stack.Group>{null}</Stack.Group>;
