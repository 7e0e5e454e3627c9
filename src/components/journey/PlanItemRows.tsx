import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { PlanItem } from '../../../models/plan';
import { useFormatter } from '../../hooks/useLanguage';
import { useMemberAction } from '../../hooks/useMemberAction';
import { setItemDone } from '../../store/journeyThunks';
import { SPACING } from '../../theme/tokens';
import { ContentText } from '../ui/AppText';
import { Checkbox } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

import { DuePills } from './DuePills';

export function PlanItemRows({ countryCode, items }: { countryCode: string; items: PlanItem[] }): ReactNode {
  return (
    <Column gap="none">
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <PlanItemRow countryCode={countryCode} item={item} />
        </Fragment>
      ))}
    </Column>
  );
}

/** A legal deadline always names whom it binds. Any rule that has no date yet is shown in words. */
function listNotes({ step, dueDate, isDone }: PlanItem): string[] {
  if (isDone || !step?.due) return [];
  const audience = step.due.legal && step.appliesTo ? [step.appliesTo] : [];
  return dueDate && !step.due.legal ? [] : [step.due.rule, ...audience];
}

function PlanItemRow({ countryCode, item }: { countryCode: string; item: PlanItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatList } = useFormatter();
  const runAsMember = useMemberAction('journey');
  const { id, title, isDone, waitingFor } = item;

  function toggleItem(done: boolean): void {
    void selectionAsync();
    runAsMember(setItemDone(countryCode, item, done));
  }

  function openItem(): void {
    if (item.step) navigation.navigate('JourneyStep', { countryCode, id });
    else navigation.navigate('JourneyItemForm', { id });
  }

  return (
    <Row testID="journey-item" gap="xs" isTopAligned style={styles.row}>
      <Checkbox label={title} isLabelHidden isChecked={isDone} onChange={toggleItem} />
      <Touchable onPress={openItem} style={styles.details}>
        <Column gap="xs" isFlexible>
          <ContentText
            variant="subtitle"
            color={isDone ? 'muted' : 'text'}
            style={isDone && styles.doneTitle}
          >
            {title}
          </ContentText>
          <DuePills item={item} />
          {listNotes(item).map((note) => (
            <ContentText key={note} variant="detail" color="secondary">
              {note}
            </ContentText>
          ))}
          {!isDone && waitingFor.length > 0 && (
            <IconLine
              icon="hourglass-empty"
              text={t('journey.waitsFor', { steps: formatList(waitingFor.map((step) => step.title)) })}
            />
          )}
        </Column>
        <Icon name="chevron-right" size={20} color="muted" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginStart: -SPACING.sm, paddingVertical: 2 },
  details: { flex: 1, flexDirection: 'row', gap: SPACING.xs, paddingVertical: 11 },
  doneTitle: { textDecorationLine: 'line-through' },
});
