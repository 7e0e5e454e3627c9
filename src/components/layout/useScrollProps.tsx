import { useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryState } from '../../hooks/queryState';
import { useRefresh } from '../../hooks/useRefresh';
import { usePalette } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';

/** The props that every scrolling screen shares. With a `query`, they include pull to refresh. */
export function useScrollProps(query?: QueryState<unknown>): ScrollViewProps {
  const { bottom } = useSafeAreaInsets();
  const color = usePalette().foreground.primary;
  const refresh = useRefresh();
  // Only a pull shows the spinner. Background refreshes stay silent.
  const [pullPhase, setPullPhase] = useState<'idle' | 'connecting' | 'fetching'>('idle');
  if (pullPhase === 'fetching' && !query?.isFetching) setPullPhase('idle');

  async function handlePull(): Promise<void> {
    setPullPhase('connecting');
    await refresh();
    setPullPhase('fetching');
  }

  return {
    // A keyboard user needs to reach a region in order to scroll it.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    // The number pads of iOS have no key that closes them.
    keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
    contentContainerStyle: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: bottom + 2 * SPACING.lg },
    refreshControl: query && (
      <RefreshControl
        refreshing={pullPhase !== 'idle'}
        onRefresh={handlePull}
        tintColor={color}
        colors={[color]}
      />
    ),
  };
}
