import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, getToday } from '../../../models/dates';
import { type PlanItem, URGENT_HORIZON_DAYS } from '../../../models/plan';
import type { CalendarDate } from '../../../models/primitives';
import { useFormatter } from '../../hooks/useLanguage';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

/** Red is kept for legal deadlines, so that advice never looks like law. */
export function DuePills({ item: { step, dueDate, isDone } }: { item: PlanItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isLegal = step?.due?.legal === true;

  function renderUrgency(date: CalendarDate): ReactNode {
    const daysLeft = countDaysBetween(getToday(), date);
    if (daysLeft > URGENT_HORIZON_DAYS) return null;
    if (daysLeft < 0) return <Pill tone={isLegal ? 'danger' : 'warning'} label={t('journey.overdue')} />;
    return (
      <Pill
        tone="warning"
        label={daysLeft === 0 ? t('common.today') : t('journey.daysLeft', { count: daysLeft })}
      />
    );
  }

  if (isDone || (!isLegal && !dueDate)) return null;
  const dateKey = step && !isLegal ? 'journey.suggestedBy' : 'journey.dueOn';
  return (
    <Row isWrapping gap="xs">
      {isLegal && <Pill tone="danger" icon="gavel" label={t('journey.legalDeadline')} />}
      {dueDate && <Pill tone="neutral" icon="event" label={t(dateKey, { date: formatDate(dueDate) })} />}
      {dueDate && renderUrgency(dueDate)}
    </Row>
  );
}
