/** A phone has every screen's code in the app bundle, so there is nothing to fetch ahead. */
export function preloadScreens(): void {}
