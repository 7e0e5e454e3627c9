import { loadLazyComponents } from './lazyComponent';

/** Fetches the remaining screens, so that they still open if the connection drops. */
export function preloadScreens(): void {
  void loadLazyComponents();
}
