import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Topic } from '../../models/content';
import type { SignInReason } from '../hooks/useSignInGate';

export type TabParamList = Record<'Home' | 'Community' | 'Journey' | 'Inbox' | 'Profile', undefined>;

/** Names its country, so that a saved or shared item opens whatever country is selected. */
type PackItemParams = { countryCode: string; id: string };
type DocumentParams = { id: string };
/** With an id the form edits, and without one it creates. */
type FormParams = { id?: string } | undefined;

export type RootParamList = {
  Main: NavigatorScreenParams<TabParamList> | undefined;
  CountryPicker: undefined;
  SignIn: { reason?: SignInReason } | undefined;

  Guides: undefined;
  GuideDetail: PackItemParams;
  Benefits: undefined;
  BenefitDetail: PackItemParams;
  Safety: undefined;
  ScamDetail: PackItemParams;
  Sources: undefined;
  Glossary: undefined;

  MoveForm: { countryCode: string };
  JourneyStep: PackItemParams;
  JourneyItemForm: FormParams;

  Tips: { topic?: Topic; order?: 'top' | 'new' } | undefined;
  TipForm: { id?: string; topic?: Topic } | undefined;
  Thread: DocumentParams;
  ThreadForm: FormParams;
  Mentors: { topic?: Topic; tab?: 'received' } | undefined;
  MentorRequestForm: DocumentParams;
  MentorOfferForm: undefined;
  Conversation: DocumentParams;

  Jobs: undefined;
  JobDetail: DocumentParams;
  JobForm: FormParams;
  ApplicationForm: DocumentParams;
  Applications: undefined;
  Stays: undefined;
  StayDetail: DocumentParams;
  StayForm: FormParams;
  BookingForm: DocumentParams;
  Bookings: undefined;
  MyListings: undefined;

  Tools: undefined;
  Translate: undefined;
  History: undefined;
  HistoryEntry: DocumentParams;
  Currency: undefined;

  Saved: undefined;
  EditProfile: undefined;
  SignInMethods: undefined;
  AddContact: { kind: 'email' | 'phone' };
  BlockedMembers: undefined;
  DeleteAccount: undefined;
  About: undefined;
  CommunityRules: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The interface only merges declarations.
    interface RootParamList extends AppParamList {}
  }
}
