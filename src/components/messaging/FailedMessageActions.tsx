import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMemberAction } from '../../hooks/useMemberAction';
import { discardOutboxEntry, retryOutboxEntry } from '../../store/outboxThunks';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Row } from '../ui/Stack';

export function FailedMessageActions({ outboxSequence }: { outboxSequence: number }): ReactNode {
  const { t } = useTranslation();
  const runAsMember = useMemberAction('general');
  return (
    <Row isWrapping style={styles.row}>
      <ErrorText text={t('chat.statuses.failed')} />
      <Button
        label={t('common.retry')}
        variant="tonal"
        isCompact
        onPress={() => runAsMember(retryOutboxEntry(outboxSequence))}
      />
      <Button
        label={t('common.delete')}
        variant="danger"
        isCompact
        onPress={() => runAsMember(discardOutboxEntry(outboxSequence))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end' } });
