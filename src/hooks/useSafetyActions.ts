import { useTranslation } from 'react-i18next';

import { REPORT_REASONS, type ReportTarget } from '../../models/reports';
import { sendReport, setBlocked } from '../store/memberThunks';

import { type DialogAction, useFeedback } from './useFeedback';
import { useMemberAction } from './useMemberAction';

interface SafetyActions {
  createReportAction(target: ReportTarget): DialogAction;
  createBlockAction(memberId: string): DialogAction;
  createUnblockAction(memberId: string): DialogAction;
}

/** Builds the menu entries that posts, listings, requests and chats share. */
export function useSafetyActions(): SafetyActions {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const runAsMember = useMemberAction('post');

  function askForReason(target: ReportTarget): void {
    showDialog({
      title: t('reports.title'),
      message: t('reports.message'),
      actions: REPORT_REASONS.map((reason) => ({
        label: t(`reports.reasons.${reason}`),
        onPress: () => runAsMember(sendReport(target, reason), t('reports.sent')),
      })),
    });
  }

  function confirmBlock(memberId: string): void {
    const onPress = (): void => runAsMember(setBlocked(memberId, true), t('blocks.blocked'));
    showDialog({
      title: t('blocks.confirmTitle'),
      message: t('blocks.confirmMessage'),
      actions: [{ label: t('blocks.block'), isDestructive: true, onPress }],
    });
  }

  return {
    createReportAction: (target) => ({ label: t('reports.report'), onPress: () => askForReason(target) }),
    createBlockAction: (memberId) => ({
      label: t('blocks.blockPerson'),
      isDestructive: true,
      onPress: () => confirmBlock(memberId),
    }),
    createUnblockAction: (memberId) => ({
      label: t('blocks.unblock'),
      onPress: () => runAsMember(setBlocked(memberId, false), t('blocks.unblocked')),
    }),
  };
}
