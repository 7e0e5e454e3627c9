import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../../models/jobs';
import type { Stay } from '../../../models/stays';
import { useFeedback } from '../../hooks/useFeedback';
import { useOptionalMemberId } from '../../hooks/useSession';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useSetListingStatusMutation } from '../../store/listingApi';
import { SaveButton } from '../guidance/SaveButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';

const LISTING_TYPES = {
  job: {
    collection: 'jobs',
    editRoute: 'JobForm',
    requestRoute: 'ApplicationForm',
    reason: 'apply',
    labelKey: 'jobs.apply',
  },
  stay: {
    collection: 'stays',
    editRoute: 'StayForm',
    requestRoute: 'BookingForm',
    reason: 'book',
    labelKey: 'stays.request',
  },
} as const;

interface ListingActionsProps {
  type: keyof typeof LISTING_TYPES;
  listing: Job | Stay;
  isOpen: boolean;
}

/** The action bar of a job or stay: its owner edits and closes it, and others save it or send a request. */
export function ListingActions({ type, listing, isOpen }: ListingActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireMember } = useSignInGate();
  const { runWithFeedback } = useFeedback();
  const [setListingStatus, { isLoading }] = useSetListingStatusMutation();
  const isOwner = useOptionalMemberId() === listing.ownerId;
  const { collection, editRoute, requestRoute, reason, labelKey } = LISTING_TYPES[type];
  const { id } = listing;

  if (listing.status === 'hidden') return <Notice tone="warning" text={t('listings.hiddenHint')} />;
  if (isOwner) {
    const status = listing.status === 'open' ? 'closed' : 'open';
    return (
      <Row isWrapping>
        <Button
          label={t(status === 'closed' ? 'listings.close' : 'listings.reopen')}
          variant="tonal"
          isGrowing
          isLoading={isLoading}
          onPress={() => runWithFeedback(setListingStatus({ collection, id, status }).unwrap())}
        />
        <Button label={t('common.edit')} isGrowing onPress={() => navigation.navigate(editRoute, { id })} />
      </Row>
    );
  }
  if (!isOpen) return <Notice tone="neutral" text={t('errors.listing-closed')} />;
  return (
    <Row isWrapping>
      <SaveButton item={{ ...listing, itemType: type, itemId: id }} isMainAction={false} />
      <Button
        label={t(labelKey)}
        isGrowing
        onPress={() => requireMember(reason, () => navigation.navigate(requestRoute, { id }))}
      />
    </Row>
  );
}
