import type { RootParamList, TabParamList } from '../../../src/navigation/types';

import type { Device } from './Device';
import { expect } from './fixtures';
import {
  createChat,
  createJob,
  createMessages,
  createStay,
  createThread,
  createTip,
  type Member,
  NEXT_YEAR,
} from './records';

type ScreenName = Exclude<keyof RootParamList, 'Main'> | keyof TabParamList;

interface TourStop {
  name: string;
  path: string;
  /** Text that proves the real content has loaded. Where it is set, it is the same in every language. */
  content?: string;
}

async function createMemberActivity(device: Device, jobId: string, stayId: string) {
  await device.page.goto('/guides/CA/CA-bank-account');
  await device.tapButton('Save');
  await device.page.goto(`/jobs/${jobId}/apply`);
  await device.fillFields({ 'Cover note': 'I baked for six years.', 'Phone number': '+1 416 555 0123' });
  await device.tapButton('Send application');
  await expect(device.findAll('request-card')).toBeVisible();
  await device.page.goto(`/stays/${stayId}/request`);
  await device.fillFields({ 'Check-in': `${NEXT_YEAR}-06-01`, 'Check-out': `${NEXT_YEAR}-06-05` });
  await device.tapButton('Send request');
  await expect(device.findAll('request-card')).toBeVisible();
  await device.page.goto('/tools/translate');
  await device.fillFields({ 'Text to translate': 'Thank you' });
  await device.tapButton('Translate');
  await expect(device.findAll('translation-result')).toBeVisible();
  await device.tapButton('History');
  await device.findText('Merci').click();
  await expect(device.page).toHaveURL(/history\/\w+/);
}

/** Signs in a member who has used every feature, and lists every screen with its data. */
export async function startTour(openAsMember: (member: Member) => Promise<Device>) {
  const chat = await createChat();
  const { mentor, newcomer } = chat;
  const [job, stay, tip, thread] = await Promise.all(
    [createJob, createStay, createTip, createThread].map((create) => create(mentor)),
  );
  await createMessages(chat.id, mentor, 2);
  const device = await openAsMember(newcomer);
  await createMemberActivity(device, job.id, stay.id);

  const screens: Record<ScreenName, [path: string, content?: string]> = {
    Home: ['/', 'Social Insurance Number'],
    Community: ['/community', thread.title],
    Journey: ['/journey', 'bank account'],
    Inbox: ['/inbox', 'Message number 2'],
    Profile: ['/profile', newcomer.name],
    CountryPicker: ['/countries'],
    SignIn: ['/sign-in'],
    Guides: ['/guides', 'Open a bank account'],
    GuideDetail: ['/guides/CA/CA-bank-account', 'Open a bank account'],
    Benefits: ['/benefits', 'Canada child benefit'],
    BenefitDetail: ['/benefits/CA/CA-canada-child-benefit', 'Canada child benefit'],
    Safety: ['/safety', '911'],
    ScamDetail: ['/safety/CA/global-gift-cards', 'gift card'],
    Sources: ['/sources', 'canada.ca'],
    Glossary: ['/glossary', 'Basis of Claim'],
    MoveForm: ['/move/CA'],
    JourneyStep: ['/steps/DE/DE-register-address', 'Register your address'],
    JourneyItemForm: ['/journey-item'],
    Tips: ['/tips?order=new', tip.title],
    TipForm: ['/tip-form'],
    Thread: [`/threads/${thread.id}`, thread.title],
    ThreadForm: ['/thread-form'],
    Mentors: ['/mentors', mentor.name],
    MentorRequestForm: [`/mentors/${mentor.id}/request`, mentor.name],
    MentorOfferForm: ['/mentoring'],
    Conversation: [chat.path, 'Message number 1'],
    Jobs: ['/jobs', 'Test Bakery'],
    JobDetail: [`/jobs/${job.id}`, job.title],
    JobForm: ['/job-form', 'Toronto'],
    ApplicationForm: [`/jobs/${job.id}/apply`, job.title],
    Applications: ['/applications', job.title],
    Stays: ['/stays', stay.title],
    StayDetail: [`/stays/${stay.id}`, stay.title],
    StayForm: ['/stay-form', 'Toronto'],
    BookingForm: [`/stays/${stay.id}/request`, stay.title],
    Bookings: ['/bookings', stay.title],
    MyListings: ['/my-listings'],
    Tools: ['/tools'],
    Translate: ['/tools/translate'],
    History: ['/tools/history', 'Merci'],
    HistoryEntry: [device.page.url(), 'Merci'],
    Currency: ['/tools/currency', '138'],
    Saved: ['/saved', 'Open a bank account'],
    EditProfile: ['/edit-profile'],
    SignInMethods: ['/sign-in-methods', newcomer.email],
    AddContact: ['/sign-in-methods/phone'],
    BlockedMembers: ['/blocked'],
    DeleteAccount: ['/delete-account'],
    About: ['/about', 'operator@example.org'],
    CommunityRules: ['/rules'],
  };
  const stops: TourStop[] = Object.entries(screens).map(([name, [path, content]]) => ({
    name,
    path,
    content,
  }));
  return { device, stops };
}

export async function visitStop(device: Device, { name, path, content }: TourStop) {
  await device.openPath(path);
  await expect(device.page.getByRole('heading').first(), name).toBeVisible();
  await expect(device.findAll('skeleton'), name).toHaveCount(0);
  if (content) await expect(device.findText(new RegExp(content, 'i')).first(), name).toBeVisible();
}
