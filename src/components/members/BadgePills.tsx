import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeKind } from '../../../models/member';
import type { Appearance } from '../ui/Icon';
import { Pill } from '../ui/Pill';

// No tick or shield, which would suggest an identity check.
const BADGE_APPEARANCES: Record<BadgeKind, Appearance> = {
  helper: { icon: 'lightbulb', tone: 'warning' },
  trusted: { icon: 'forum', tone: 'success' },
  mentor: { icon: 'diversity-3', tone: 'primary' },
};

export function BadgePills({ badges }: { badges: BadgeKind[] }): ReactNode {
  const { t } = useTranslation();
  return badges.map((kind) => (
    <Pill key={kind} {...BADGE_APPEARANCES[kind]} label={t(`members.badges.${kind}`)} />
  ));
}
