import { Stack } from '../Stack';

export type ScanTabParams = {
  Scan: undefined;
};

export type ScanStackParams = {
  ProductResult: { scanId: string };
};

export const scanGroup = <Stack.Group>{null}</Stack.Group>;
