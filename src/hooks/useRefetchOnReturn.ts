import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** A tab stays mounted, so its query has to be run again when the member comes back to it. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const wasFocusedRef = useRef(isFocused);
  const runRefetch = useEffectEvent(refetch);
  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) runRefetch();
    wasFocusedRef.current = isFocused;
  }, [isFocused]);
}
