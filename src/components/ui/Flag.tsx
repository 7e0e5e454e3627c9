import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createThemedStyles } from '../../theme/themedStyles';

export function Flag({ svg, width }: { svg: string | null; width: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.flag, { width, height: (width * 2) / 3 }]}>
      {svg ? <SvgXml xml={svg} width="100%" height="100%" preserveAspectRatio="none" /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  flag: { borderRadius: 4, borderWidth: 1, borderColor: palette.divider, overflow: 'hidden' },
}));
