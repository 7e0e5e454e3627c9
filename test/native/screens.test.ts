// Loaded ahead, because transforming it with a cold cache would count against a test's timeout.
import 'react-native-gifted-chat';

import { screen } from '@testing-library/react-native';

import { OverlayHost } from '../../src/components/overlay/OverlayHost';
import texts from '../../src/i18n/locales/en.json';
import { navigationRef } from '../../src/navigation/navigationRef';
import { ROUTE_NAMES } from '../../src/navigation/routes';

import { BENEFIT, GLOSSARY_TERM, GUIDE, SCAM_ARTICLE, STEP } from './support/fixtures/content';
import {
  BLOCKED_MEMBER,
  CHAT,
  HISTORY_ENTRY,
  JOB,
  MEMBER,
  MENTOR,
  OWN_JOB,
  REPLY,
  SIGN_IN_METHOD,
  STAY,
  THREAD,
  TIP,
} from './support/fixtures/members';
import { listRawStrings } from './support/listRawStrings';
import { BACKEND, openRoute, pressButton, renderApp, sendLayoutEvents } from './support/renderApp';

// Each expected text belongs to the screen's content, because a title also shows while loading.
const ROUTE_CASES = [
  { name: 'CountryPicker', expected: 'Germany' },
  { name: 'SignIn', expected: texts.signIn.use.phone },
  { name: 'Guides', expected: GUIDE.summary },
  { name: 'GuideDetail', params: { countryCode: 'DE', id: GUIDE.id }, expected: GUIDE.sources[0].title },
  { name: 'Benefits', expected: BENEFIT.summary },
  { name: 'BenefitDetail', params: { countryCode: 'DE', id: BENEFIT.id }, expected: BENEFIT.eligibility[0] },
  { name: 'Safety', expected: SCAM_ARTICLE.summary },
  { name: 'ScamDetail', params: { countryCode: 'DE', id: SCAM_ARTICLE.id }, expected: SCAM_ARTICLE.steps[0] },
  { name: 'Sources', expected: /\.de$/ },
  { name: 'Glossary', expected: GLOSSARY_TERM.definition },
  { name: 'MoveForm', params: { countryCode: 'DE' }, expected: texts.move.dates.moveIn },
  { name: 'JourneyStep', params: { countryCode: 'DE', id: STEP.id }, expected: STEP.description },
  { name: 'JourneyItemForm', expected: texts.journey.itemTitle },
  { name: 'Tips', expected: TIP.title },
  { name: 'TipForm', expected: texts.tips.bodyLabel },
  { name: 'Thread', params: { id: THREAD.id }, expected: REPLY.body },
  { name: 'ThreadForm', expected: texts.threads.bodyLabel },
  { name: 'Mentors', expected: MENTOR.displayName },
  { name: 'MentorRequestForm', params: { id: MENTOR.id }, expected: MENTOR.displayName },
  { name: 'MentorOfferForm', expected: texts.mentoring.expertise },
  { name: 'Conversation', params: { id: CHAT.id }, expected: CHAT.lastMessage.text },
  { name: 'Jobs', expected: JOB.title },
  { name: 'JobDetail', params: { id: JOB.id }, expected: JOB.description },
  { name: 'JobForm', expected: texts.jobs.employer },
  { name: 'ApplicationForm', params: { id: JOB.id }, expected: JOB.title },
  { name: 'Applications', expected: JOB.title },
  { name: 'Stays', expected: STAY.title },
  { name: 'StayDetail', params: { id: STAY.id }, expected: STAY.rules },
  { name: 'StayForm', expected: texts.stays.addPhoto },
  { name: 'BookingForm', params: { id: STAY.id }, expected: STAY.title },
  { name: 'Bookings', expected: STAY.title },
  { name: 'MyListings', expected: OWN_JOB.title },
  { name: 'Tools', expected: texts.currency.tagline },
  { name: 'Translate', expected: texts.translate.textLabel },
  { name: 'History', expected: HISTORY_ENTRY.resultText },
  { name: 'HistoryEntry', params: { id: HISTORY_ENTRY.id }, expected: HISTORY_ENTRY.resultText },
  { name: 'Currency', expected: '90.00 EUR' },
  { name: 'Saved', expected: GUIDE.title },
  { name: 'EditProfile', expected: 'Ukraine' },
  { name: 'SignInMethods', expected: SIGN_IN_METHOD.address },
  { name: 'AddContact', params: { kind: 'phone' }, expected: texts.signIn.phoneHint },
  { name: 'BlockedMembers', expected: BLOCKED_MEMBER.displayName },
  { name: 'DeleteAccount', expected: texts.deletion.erasePosts },
  { name: 'About', expected: BACKEND.operatorEmail },
  { name: 'CommunityRules', expected: texts.rules.respect },
];

const TAB_CASES = [
  { name: 'Home', expected: texts.home.essentialGuides },
  { name: 'Community', expected: THREAD.title },
  { name: 'Journey', expected: texts.journey.phases.firstDays },
  { name: 'Inbox', expected: CHAT.lastMessage.text },
  { name: 'Profile', expected: MEMBER.displayName },
];

function expectScreenContent(expected) {
  expect(screen.queryByText(texts.states.crashTitle)).not.toBeOnTheScreen();
  expect(screen.queryByText(texts.states.loadFailed)).not.toBeOnTheScreen();
  expect(screen.queryByTestId('skeleton')).not.toBeOnTheScreen();
  expect(screen.getAllByText(expected)[0]).toBeVisible();
  expect(listRawStrings(screen.toJSON())).toEqual([]);
}

describe('routes', () => {
  it('has a case for every route', () => {
    expect(ROUTE_CASES.map(({ name }) => name).sort()).toEqual([...ROUTE_NAMES].sort());
  });

  it.each(ROUTE_CASES)('$name renders its content', async ({ name, params, expected }) => {
    await renderApp();
    await openRoute(name, params);
    expectScreenContent(expected);
  });
});

describe('tabs', () => {
  it('has a case for every tab', async () => {
    await renderApp();
    const tabNames = navigationRef.getRootState().routes[0].state.routeNames;
    expect(TAB_CASES.map(({ name }) => name)).toEqual(tabNames);
  });

  it.each(TAB_CASES)('$name renders its content', async ({ name, expected }) => {
    await renderApp();
    await openRoute('Main', { screen: name });
    expectScreenContent(expected);
  });
});

// A phone hosts these differently from a browser: a portal does not inherit its screen's contexts.
describe('overlays', () => {
  it.each([
    { name: 'EditProfile', button: `${texts.profile.homeCountry}: Ukraine`, expected: 'Afghanistan' },
    { name: 'Tips', button: texts.common.moreOptions, expected: texts.reports.report },
  ])('"$button" on $name renders its content', async ({ name, button, expected }) => {
    await renderApp();
    await openRoute(name);
    await pressButton(button);
    expectScreenContent(expected);
  });

  it('renders the calendar', async () => {
    await renderApp();
    await openRoute('JobForm');
    await pressButton(texts.form.openCalendar);
    await sendLayoutEvents(screen.UNSAFE_getByType(OverlayHost));
    expectScreenContent(/January 2027/);
  });

  it('renders the photo viewer', async () => {
    await renderApp();
    await openRoute('StayDetail', { id: STAY.id });
    await pressButton(texts.common.openPhoto);
    expect(screen.getAllByLabelText(texts.common.photo).at(-1)).toBeOnTheScreen();
  });
});

it('renders Welcome on a first start', async () => {
  await renderApp({ countryCode: null, language: null, memberId: null });
  expectScreenContent(texts.welcome.continueAsGuest);
});
