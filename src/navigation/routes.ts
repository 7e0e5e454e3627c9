import type { ComponentType } from 'react';

import { CountryPickerScreen } from '../screens/onboarding/CountryPickerScreen';

import { ConversationScreen, deferScreen } from './deferScreen';
import type { RouteAccess } from './RouteGuard';
import type { RootParamList, ScreenProps } from './types';

type RouteName = Exclude<keyof RootParamList, 'Main'>;

interface Route<Props> {
  path: string;
  access: RouteAccess;
  component: ComponentType<Props>;
}

const WITH_COUNTRY: RouteAccess = {};
const ANYONE: RouteAccess = { isCountryOptional: true };
const MEMBERS: RouteAccess = { memberOffer: 'account' };

/** Every screen above the tabs. */
export const ROUTES: { [Name in RouteName]: Route<ScreenProps<Name>> } = {
  CountryPicker: { path: 'countries', access: ANYONE, component: CountryPickerScreen },
  SignIn: { path: 'sign-in', access: ANYONE, component: deferScreen('SignInScreen') },
  Guides: { path: 'guides', access: WITH_COUNTRY, component: deferScreen('GuidesScreen') },
  GuideDetail: {
    path: 'guides/:countryCode/:id',
    access: ANYONE,
    component: deferScreen('GuideDetailScreen'),
  },
  Benefits: { path: 'benefits', access: WITH_COUNTRY, component: deferScreen('BenefitsScreen') },
  BenefitDetail: {
    path: 'benefits/:countryCode/:id',
    access: ANYONE,
    component: deferScreen('BenefitDetailScreen'),
  },
  Safety: { path: 'safety', access: WITH_COUNTRY, component: deferScreen('SafetyScreen') },
  ScamDetail: { path: 'safety/:countryCode/:id', access: ANYONE, component: deferScreen('ScamDetailScreen') },
  Sources: { path: 'sources', access: WITH_COUNTRY, component: deferScreen('SourcesScreen') },
  Glossary: { path: 'glossary', access: WITH_COUNTRY, component: deferScreen('GlossaryScreen') },
  MoveForm: { path: 'move/:countryCode', access: ANYONE, component: deferScreen('MoveFormScreen') },
  JourneyStep: {
    path: 'steps/:countryCode/:id',
    access: ANYONE,
    component: deferScreen('JourneyStepScreen'),
  },
  JourneyItemForm: {
    path: 'journey-item/:id?',
    access: MEMBERS,
    component: deferScreen('JourneyItemFormScreen'),
  },
  Tips: { path: 'tips', access: WITH_COUNTRY, component: deferScreen('TipsScreen') },
  TipForm: {
    path: 'tip-form/:id?',
    access: { memberOffer: 'community' },
    component: deferScreen('TipFormScreen'),
  },
  Thread: {
    path: 'threads/:id',
    access: { memberOffer: 'community' },
    component: deferScreen('ThreadScreen'),
  },
  ThreadForm: {
    path: 'thread-form/:id?',
    access: { memberOffer: 'community' },
    component: deferScreen('ThreadFormScreen'),
  },
  Mentors: { path: 'mentors', access: { memberOffer: 'mentors' }, component: deferScreen('MentorsScreen') },
  MentorRequestForm: {
    path: 'mentors/:id/request',
    access: { memberOffer: 'mentors' },
    component: deferScreen('MentorRequestFormScreen'),
  },
  MentorOfferForm: {
    path: 'mentoring',
    access: { memberOffer: 'mentors' },
    component: deferScreen('MentorOfferFormScreen'),
  },
  Conversation: { path: 'chats/:id', access: { memberOffer: 'inbox' }, component: ConversationScreen },
  Jobs: { path: 'jobs', access: WITH_COUNTRY, component: deferScreen('JobsScreen') },
  JobDetail: { path: 'jobs/:id', access: ANYONE, component: deferScreen('JobDetailScreen') },
  JobForm: { path: 'job-form/:id?', access: MEMBERS, component: deferScreen('JobFormScreen') },
  ApplicationForm: {
    path: 'jobs/:id/apply',
    access: MEMBERS,
    component: deferScreen('ApplicationFormScreen'),
  },
  Applications: { path: 'applications', access: MEMBERS, component: deferScreen('ApplicationsScreen') },
  Stays: { path: 'stays', access: WITH_COUNTRY, component: deferScreen('StaysScreen') },
  StayDetail: { path: 'stays/:id', access: ANYONE, component: deferScreen('StayDetailScreen') },
  StayForm: { path: 'stay-form/:id?', access: MEMBERS, component: deferScreen('StayFormScreen') },
  BookingForm: { path: 'stays/:id/request', access: MEMBERS, component: deferScreen('BookingFormScreen') },
  Bookings: { path: 'bookings', access: MEMBERS, component: deferScreen('BookingsScreen') },
  MyListings: { path: 'my-listings', access: MEMBERS, component: deferScreen('MyListingsScreen') },
  Tools: { path: 'tools', access: WITH_COUNTRY, component: deferScreen('ToolsScreen') },
  Translate: { path: 'tools/translate', access: WITH_COUNTRY, component: deferScreen('TranslateScreen') },
  History: { path: 'tools/history', access: WITH_COUNTRY, component: deferScreen('HistoryScreen') },
  HistoryEntry: {
    path: 'tools/history/:id',
    access: WITH_COUNTRY,
    component: deferScreen('HistoryEntryScreen'),
  },
  Currency: { path: 'tools/currency', access: WITH_COUNTRY, component: deferScreen('CurrencyScreen') },
  Saved: { path: 'saved', access: MEMBERS, component: deferScreen('SavedScreen') },
  EditProfile: { path: 'edit-profile', access: MEMBERS, component: deferScreen('EditProfileScreen') },
  SignInMethods: { path: 'sign-in-methods', access: MEMBERS, component: deferScreen('SignInMethodsScreen') },
  AddContact: { path: 'sign-in-methods/:kind', access: MEMBERS, component: deferScreen('AddContactScreen') },
  BlockedMembers: { path: 'blocked', access: MEMBERS, component: deferScreen('BlockedMembersScreen') },
  DeleteAccount: {
    path: 'delete-account',
    access: { ...MEMBERS, isCountryOptional: true },
    component: deferScreen('DeleteAccountScreen'),
  },
  About: { path: 'about', access: ANYONE, component: deferScreen('AboutScreen') },
  CommunityRules: { path: 'rules', access: ANYONE, component: deferScreen('CommunityRulesScreen') },
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
