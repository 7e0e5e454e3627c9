import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { getDomain } from '../../../models/links';
import { splitAtLinks } from '../../../models/linkSegments';
import { getTextDirection } from '../../../models/text';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Foreground } from '../../theme/palette';
import { AppText } from '../ui/AppText';

/** A member's text. A link in it shows its real domain before it opens. */
export function LinkedText({ text, color }: { text: string; color?: Foreground }): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const openUrl = useOpenUrl();
  const segments = useMemo(() => splitAtLinks(text), [text]);

  function confirmLink(url: string): void {
    showDialog({
      title: t('links.confirmTitle', { domain: getDomain(url) }),
      message: t('links.confirmMessage'),
      actions: [{ label: t('links.open'), onPress: () => openUrl(url) }],
    });
  }

  return (
    <AppText color={color} direction={getTextDirection(text)}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <Text key={index} role="link" onPress={() => confirmLink(url)} style={styles.link}>
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
