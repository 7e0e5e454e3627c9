import type { z } from 'zod';

import type { applicationChangeSchema, applicationInputSchema } from './applications';
import type { bookingChangeSchema, bookingInputSchema } from './bookings';
import type { SignInMethod } from './member';
import type { MentorOffer, mentorRequestChangeSchema, mentorRequestInputSchema } from './mentors';
import type { CodeProof, codeRequestSchema, PasskeyProof } from './signIn';
import type {
  GuideTranslation,
  guideTranslationInputSchema,
  TranslationForm,
  TranslationLanguage,
} from './translation';

export interface SessionToken {
  token: string;
}

/** `options` is a WebAuthn options object, which the app hands to the platform unchanged. */
export interface PasskeyChallenge {
  challengeId: string;
  options: object;
}

/** The contract of every callable function. The app and the server are both checked against it. */
interface Calls {
  getSignInOptions: (input: null) => Record<SignInMethod['kind'], boolean>;
  requestSignInCode: (input: z.infer<typeof codeRequestSchema>) => void;
  signInWithCode: (input: CodeProof) => SessionToken;
  startPasskeySignIn: (input: null) => PasskeyChallenge;
  signInWithPasskey: (input: PasskeyProof) => SessionToken;
  addContactMethod: (input: CodeProof) => void;
  startPasskeyRegistration: (input: null) => PasskeyChallenge;
  addPasskeyMethod: (input: PasskeyProof) => void;
  removeSignInMethod: (input: { methodId: string }) => SessionToken;
  deleteAccount: (input: { shouldErasePosts: boolean }) => void;
  setMentorOffer: (input: { offer: MentorOffer | null }) => void;
  requestMentor: (input: z.infer<typeof mentorRequestInputSchema>) => void;
  changeMentorRequest: (input: z.infer<typeof mentorRequestChangeSchema>) => void;
  applyToJob: (input: z.infer<typeof applicationInputSchema>) => void;
  changeApplication: (input: z.infer<typeof applicationChangeSchema>) => void;
  requestBooking: (input: z.infer<typeof bookingInputSchema>) => void;
  changeBooking: (input: z.infer<typeof bookingChangeSchema>) => void;
  listTranslationLanguages: (input: null) => TranslationLanguage[];
  translateText: (input: TranslationForm) => { resultText: string };
  translateGuide: (input: z.infer<typeof guideTranslationInputSchema>) => GuideTranslation;
}

export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = Parameters<Calls[Name]>[0];
export type CallOutput<Name extends CallName> = ReturnType<Calls[Name]>;
