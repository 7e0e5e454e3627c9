import { AppError } from '../../../models/errors';
import { isBlockedEitherWay } from '../messaging/blocks';

export async function requireReachableOwner(ownerId: string, memberId: string): Promise<void> {
  if (ownerId === memberId) throw new AppError('own-listing');
  // Blocking is silent, so it gets the same answer as a closed listing.
  if (await isBlockedEitherWay(ownerId, memberId)) throw new AppError('listing-closed');
}
