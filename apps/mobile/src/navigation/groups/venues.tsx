import { Stack } from '../Stack';

export type VenuesTabParams = {
  Venues: undefined;
};

export type VenuesStackParams = {
  VenueDetail: { providerId: string };
};

export const venuesGroup = <Stack.Group>{null}</Stack.Group>;
