import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useLanguage';
import { createThemedStyles } from '../../theme/themedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { HeaderPanel } from '../layout/HeaderPanel';
import { AppText } from '../ui/AppText';
import { Flag } from '../ui/Flag';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Row, SplitRow } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface HomeHeaderProps {
  countryCode: string;
  flagSvg: string | null;
  children: ReactNode;
}

export function HomeHeader({ countryCode, flagSvg, children }: HomeHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const country = useFormatter().getName('countries', countryCode);
  return (
    <HeaderPanel>
      <SplitRow>
        <Row>
          <Logo size={32} />
          <AppText variant="title" color="primary">
            {t('common.appName')}
          </AppText>
        </Row>
        <Touchable
          aria-label={t('countries.change', { country })}
          onPress={() => navigation.navigate('CountryPicker')}
          style={styles.switcher}
        >
          <Flag svg={flagSvg} width={26} />
          <AppText variant="label">{country}</AppText>
          <Icon name="expand-more" size={18} />
        </Touchable>
      </SplitRow>
      {children}
    </HeaderPanel>
  );
}

const useStyles = createThemedStyles((palette) => ({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: palette.field,
  },
}));
