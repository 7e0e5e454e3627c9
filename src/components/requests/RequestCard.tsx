import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Application } from '../../../models/applications';
import type { Booking } from '../../../models/bookings';
import type { ReportTarget } from '../../../models/reports';
import { useFormatter } from '../../hooks/useLanguage';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import type { Tone } from '../../theme/palette';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { MemberLine } from '../members/MemberLine';
import { MessageButton } from '../messaging/MessageButton';
import { ContentText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Row, SplitRow } from '../ui/Stack';

import { REQUEST_ACTION_KINDS, RequestActionButton, type RequestActionKind } from './RequestActionButton';

export type RequestStatus = Application['status'] | Booking['status'];
export type RequestActions = Partial<Record<RequestActionKind, () => Promise<void>>>;

const STATUS_TONES: Record<RequestStatus, Tone> = {
  pending: 'warning',
  requested: 'warning',
  accepted: 'success',
  confirmed: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
  cancelled: 'neutral',
  closed: 'neutral',
};

interface RequestCardProps {
  title: string;
  status: RequestStatus;
  otherMemberId: string | null;
  createdAt: number;
  note?: string;
  hasTie: boolean;
  /** What Report sends to editors. The default is the other member's profile. */
  reportTarget?: ReportTarget;
  actions: RequestActions;
  children?: ReactNode;
}

/** An application, booking or mentor request, for either side. */
export function RequestCard(props: RequestCardProps): ReactNode {
  const { title, status, otherMemberId, createdAt, note, hasTie, reportTarget, actions, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimestamp } = useFormatter();
  const { createReportAction, createBlockAction } = useSafetyActions();
  const menuActions = otherMemberId
    ? [
        createReportAction(reportTarget ?? { targetType: 'member', targetId: otherMemberId }),
        createBlockAction(otherMemberId),
      ]
    : [];
  const buttons = REQUEST_ACTION_KINDS.flatMap((kind) => {
    const perform = actions[kind];
    return perform ? [<RequestActionButton key={kind} kind={kind} perform={perform} />] : [];
  });

  return (
    <Card testID="request-card">
      <SplitRow>
        <ContentText variant="title">{title || t('listings.removed')}</ContentText>
        <Pill tone={STATUS_TONES[status]} label={t(`requests.statuses.${status}`)} />
      </SplitRow>
      <MemberLine memberId={otherMemberId} detail={formatTimestamp(createdAt)} menuActions={menuActions} />
      {children}
      {note ? (
        <View style={styles.note}>
          <ContentText variant="detail">{note}</ContentText>
        </View>
      ) : null}
      {(hasTie || buttons.length > 0) && (
        <Row isWrapping>
          {hasTie && <MessageButton otherMemberId={otherMemberId} />}
          {buttons}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  note: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: palette.field },
}));
