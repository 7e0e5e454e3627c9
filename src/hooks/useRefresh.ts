import { resynchronize } from '../store/connectionThunks';
import { useAppDispatch } from '../store/hooks';

/** Returns the action behind every Retry button and pull to refresh. */
export function useRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(resynchronize());
}
