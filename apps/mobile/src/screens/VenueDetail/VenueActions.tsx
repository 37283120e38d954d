import type { Venue } from '@platesift/domain/records';
import { createDirectionsUrl, createPhoneUrl } from '@platesift/domain/venues';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { Row } from '@/components/layout/Row';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useIsVenueSaved } from '@/features/venues/useSavedVenues';
import { saveVenue, unsaveVenue } from '@/stores/venues/savedVenues';
import { ActionTile } from './ActionTile';

export function VenueActions({ venue }: { venue: Venue }): ReactNode {
  const { providerId, phone, website } = venue;
  const session = useSession();
  const showSnackbar = useSnackbar();
  const isSaved = useIsVenueSaved(providerId);

  const [toggleSaved] = useAsyncAction(async () => {
    await (isSaved ? unsaveVenue(session, providerId) : saveVenue(session, venue));
    showSnackbar({ message: isSaved ? 'Removed from saved places' : 'Added to saved places' });
  });

  /** `openURL` rejects when no app handles `url`, and when the user cancels iOS's call prompt. */
  function openLink(url: string, failureMessage: string): void {
    openURL(url).catch(() => showSnackbar({ status: 'info', message: failureMessage }));
  }

  return (
    <Row gap="sm" align="stretch" isWrapping>
      <ActionTile
        icon="directions"
        label="Directions"
        isPrimary
        onPress={() =>
          openLink(createDirectionsUrl(venue, Platform.OS), 'No maps app could be opened.')
        }
      />
      {phone !== null && (
        <ActionTile
          icon="phone-outline"
          label="Call"
          onPress={() =>
            openLink(createPhoneUrl(phone), `No call was made. The number is ${phone}.`)
          }
        />
      )}
      {website !== null && (
        <ActionTile
          icon="web"
          label="Website"
          onPress={() => openLink(website, 'The website could not be opened.')}
        />
      )}
      <ActionTile
        icon={isSaved ? 'heart' : 'heart-outline'}
        label={isSaved ? 'Saved' : 'Save'}
        accessibilityLabel={isSaved ? 'Remove from saved places' : 'Save'}
        onPress={toggleSaved}
      />
    </Row>
  );
}
