import { initializeApp } from 'firebase-admin/app';

import type { CallName } from '../../models/calls';

import { communityFunctions } from './community/communityFunctions';
import { contentFunctions } from './content/contentFunctions';
import { deletionFunctions } from './deletion/deletionFunctions';
import { applicationFunctions } from './listings/applicationFunctions';
import { bookingFunctions } from './listings/bookingFunctions';
import { memberFunctions } from './members/memberFunctions';
import { mentorFunctions } from './mentors/mentorFunctions';
import { messagingFunctions } from './messaging/messagingFunctions';
import { moderationFunctions } from './moderation/moderationFunctions';
import type { Providers } from './providers/types';
import { createRateRefresh } from './rates/createRateRefresh';
import type { Callables } from './shared/callable';
import { createMethodFunctions } from './signIn/createMethodFunctions';
import { createSignInFunctions } from './signIn/createSignInFunctions';
import { createTranslationFunctions } from './translation/createTranslationFunctions';

/** Builds every Cloud Function around the given outside services. */
export function createFunctions(providers: Providers): Callables<CallName> & Record<string, unknown> {
  initializeApp();
  return {
    ...createSignInFunctions(providers),
    ...createMethodFunctions(providers),
    ...createTranslationFunctions(providers),
    refreshRates: createRateRefresh(providers),
    ...applicationFunctions,
    ...bookingFunctions,
    ...communityFunctions,
    ...contentFunctions,
    ...deletionFunctions,
    ...memberFunctions,
    ...mentorFunctions,
    ...messagingFunctions,
    ...moderationFunctions,
  };
}
