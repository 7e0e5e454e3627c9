import type { ComponentType } from 'react';

import type { RouteAccess } from './RouteGuard';
import type { RootParamList, ScreenProps } from './types';
import { createLazyComponent } from '../components/layout/lazyComponent';

type RouteName = Exclude<keyof RootParamList, 'Main'>;

interface Route<Props> {
  path: string;
  access: RouteAccess;
  component: ComponentType<Props>;
}

const WITH_COUNTRY: RouteAccess = {};
const ANYONE: RouteAccess = { isCountryOptional: true };
const MEMBERS: RouteAccess = { memberOffer: 'account' };

function defineRoute<Props extends object>(
  path: string,
  access: RouteAccess,
  load: () => Promise<ComponentType<Props>>,
): Route<Props> {
  return { path, access, component: createLazyComponent(load) };
}

/** Every screen above the tabs. Each is loaded when it is first opened. */
export const ROUTES: { [Name in RouteName]: Route<ScreenProps<Name>> } = {
  CountryPicker: defineRoute(
    'countries',
    ANYONE,
    async () => (await import('../screens/onboarding/CountryPickerScreen')).CountryPickerScreen,
  ),
  SignIn: defineRoute(
    'sign-in',
    ANYONE,
    async () => (await import('../screens/account/SignInScreen')).SignInScreen,
  ),
  Guides: defineRoute(
    'guides',
    WITH_COUNTRY,
    async () => (await import('../screens/guidance/GuidesScreen')).GuidesScreen,
  ),
  GuideDetail: defineRoute(
    'guides/:countryCode/:id',
    ANYONE,
    async () => (await import('../screens/guidance/GuideDetailScreen')).GuideDetailScreen,
  ),
  Benefits: defineRoute(
    'benefits',
    WITH_COUNTRY,
    async () => (await import('../screens/guidance/BenefitsScreen')).BenefitsScreen,
  ),
  BenefitDetail: defineRoute(
    'benefits/:countryCode/:id',
    ANYONE,
    async () => (await import('../screens/guidance/BenefitDetailScreen')).BenefitDetailScreen,
  ),
  Safety: defineRoute(
    'safety',
    WITH_COUNTRY,
    async () => (await import('../screens/guidance/SafetyScreen')).SafetyScreen,
  ),
  ScamDetail: defineRoute(
    'safety/:countryCode/:id',
    ANYONE,
    async () => (await import('../screens/guidance/ScamDetailScreen')).ScamDetailScreen,
  ),
  Sources: defineRoute(
    'sources',
    WITH_COUNTRY,
    async () => (await import('../screens/guidance/SourcesScreen')).SourcesScreen,
  ),
  Glossary: defineRoute(
    'glossary',
    WITH_COUNTRY,
    async () => (await import('../screens/guidance/GlossaryScreen')).GlossaryScreen,
  ),
  MoveForm: defineRoute(
    'move/:countryCode',
    ANYONE,
    async () => (await import('../screens/journey/MoveFormScreen')).MoveFormScreen,
  ),
  JourneyStep: defineRoute(
    'steps/:countryCode/:id',
    ANYONE,
    async () => (await import('../screens/journey/JourneyStepScreen')).JourneyStepScreen,
  ),
  JourneyItemForm: defineRoute(
    'journey-item/:id?',
    MEMBERS,
    async () => (await import('../screens/journey/JourneyItemFormScreen')).JourneyItemFormScreen,
  ),
  Tips: defineRoute(
    'tips',
    WITH_COUNTRY,
    async () => (await import('../screens/community/TipsScreen')).TipsScreen,
  ),
  TipForm: defineRoute(
    'tip-form/:id?',
    { memberOffer: 'community' },
    async () => (await import('../screens/community/TipFormScreen')).TipFormScreen,
  ),
  Thread: defineRoute(
    'threads/:id',
    { memberOffer: 'community' },
    async () => (await import('../screens/community/ThreadScreen')).ThreadScreen,
  ),
  ThreadForm: defineRoute(
    'thread-form/:id?',
    { memberOffer: 'community' },
    async () => (await import('../screens/community/ThreadFormScreen')).ThreadFormScreen,
  ),
  Mentors: defineRoute(
    'mentors',
    { memberOffer: 'mentors' },
    async () => (await import('../screens/mentors/MentorsScreen')).MentorsScreen,
  ),
  MentorRequestForm: defineRoute(
    'mentors/:id/request',
    { memberOffer: 'mentors' },
    async () => (await import('../screens/mentors/MentorRequestFormScreen')).MentorRequestFormScreen,
  ),
  MentorOfferForm: defineRoute(
    'mentoring',
    { memberOffer: 'mentors' },
    async () => (await import('../screens/mentors/MentorOfferFormScreen')).MentorOfferFormScreen,
  ),
  Conversation: defineRoute(
    'chats/:id',
    { memberOffer: 'inbox' },
    async () => (await import('../screens/messaging/ConversationScreen')).ConversationScreen,
  ),
  Jobs: defineRoute(
    'jobs',
    WITH_COUNTRY,
    async () => (await import('../screens/jobs/JobsScreen')).JobsScreen,
  ),
  JobDetail: defineRoute(
    'jobs/:id',
    ANYONE,
    async () => (await import('../screens/jobs/JobDetailScreen')).JobDetailScreen,
  ),
  JobForm: defineRoute(
    'job-form/:id?',
    MEMBERS,
    async () => (await import('../screens/jobs/JobFormScreen')).JobFormScreen,
  ),
  ApplicationForm: defineRoute(
    'jobs/:id/apply',
    MEMBERS,
    async () => (await import('../screens/jobs/ApplicationFormScreen')).ApplicationFormScreen,
  ),
  Applications: defineRoute(
    'applications',
    MEMBERS,
    async () => (await import('../screens/jobs/ApplicationsScreen')).ApplicationsScreen,
  ),
  Stays: defineRoute(
    'stays',
    WITH_COUNTRY,
    async () => (await import('../screens/stays/StaysScreen')).StaysScreen,
  ),
  StayDetail: defineRoute(
    'stays/:id',
    ANYONE,
    async () => (await import('../screens/stays/StayDetailScreen')).StayDetailScreen,
  ),
  StayForm: defineRoute(
    'stay-form/:id?',
    MEMBERS,
    async () => (await import('../screens/stays/StayFormScreen')).StayFormScreen,
  ),
  BookingForm: defineRoute(
    'stays/:id/request',
    MEMBERS,
    async () => (await import('../screens/stays/BookingFormScreen')).BookingFormScreen,
  ),
  Bookings: defineRoute(
    'bookings',
    MEMBERS,
    async () => (await import('../screens/stays/BookingsScreen')).BookingsScreen,
  ),
  MyListings: defineRoute(
    'my-listings',
    MEMBERS,
    async () => (await import('../screens/profile/MyListingsScreen')).MyListingsScreen,
  ),
  Tools: defineRoute(
    'tools',
    WITH_COUNTRY,
    async () => (await import('../screens/tools/ToolsScreen')).ToolsScreen,
  ),
  Translate: defineRoute(
    'tools/translate',
    WITH_COUNTRY,
    async () => (await import('../screens/tools/TranslateScreen')).TranslateScreen,
  ),
  History: defineRoute(
    'tools/history',
    WITH_COUNTRY,
    async () => (await import('../screens/tools/HistoryScreen')).HistoryScreen,
  ),
  HistoryEntry: defineRoute(
    'tools/history/:id',
    WITH_COUNTRY,
    async () => (await import('../screens/tools/HistoryEntryScreen')).HistoryEntryScreen,
  ),
  Currency: defineRoute(
    'tools/currency',
    WITH_COUNTRY,
    async () => (await import('../screens/tools/CurrencyScreen')).CurrencyScreen,
  ),
  Saved: defineRoute(
    'saved',
    MEMBERS,
    async () => (await import('../screens/profile/SavedScreen')).SavedScreen,
  ),
  EditProfile: defineRoute(
    'edit-profile',
    MEMBERS,
    async () => (await import('../screens/profile/EditProfileScreen')).EditProfileScreen,
  ),
  SignInMethods: defineRoute(
    'sign-in-methods',
    MEMBERS,
    async () => (await import('../screens/account/SignInMethodsScreen')).SignInMethodsScreen,
  ),
  AddContact: defineRoute(
    'sign-in-methods/:kind',
    MEMBERS,
    async () => (await import('../screens/account/AddContactScreen')).AddContactScreen,
  ),
  BlockedMembers: defineRoute(
    'blocked',
    MEMBERS,
    async () => (await import('../screens/profile/BlockedMembersScreen')).BlockedMembersScreen,
  ),
  DeleteAccount: defineRoute(
    'delete-account',
    { ...MEMBERS, isCountryOptional: true },
    async () => (await import('../screens/account/DeleteAccountScreen')).DeleteAccountScreen,
  ),
  About: defineRoute(
    'about',
    ANYONE,
    async () => (await import('../screens/profile/AboutScreen')).AboutScreen,
  ),
  CommunityRules: defineRoute(
    'rules',
    ANYONE,
    async () => (await import('../screens/profile/CommunityRulesScreen')).CommunityRulesScreen,
  ),
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
