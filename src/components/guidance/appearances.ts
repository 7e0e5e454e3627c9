import type { Mover, Topic } from '../../../models/content';
import type { Appearance, IconName } from '../ui/Icon';

export const TOPIC_APPEARANCES: Record<Topic, Appearance> = {
  arrival: { icon: 'flight-land', tone: 'primary' },
  housing: { icon: 'home-work', tone: 'teal' },
  health: { icon: 'medical-services', tone: 'danger' },
  banking: { icon: 'account-balance-wallet', tone: 'success' },
  education: { icon: 'school', tone: 'warning' },
  work: { icon: 'work', tone: 'neutral' },
};

export const ITEM_APPEARANCES: Record<'guide' | 'benefit' | 'scam' | 'job' | 'stay', Appearance> = {
  guide: { icon: 'menu-book', tone: 'primary' },
  benefit: { icon: 'volunteer-activism', tone: 'success' },
  scam: { icon: 'gpp-maybe', tone: 'danger' },
  job: { icon: 'work', tone: 'neutral' },
  stay: { icon: 'bed', tone: 'teal' },
};

export const MOVER_ICONS: Record<Mover, IconName> = {
  relocating: 'house',
  studying: 'school',
  working: 'work',
  travelling: 'luggage',
  family: 'family-restroom',
  startingOver: 'wb-twilight',
};
