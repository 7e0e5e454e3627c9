import firebaseConfig from '../firebase.dev.json';

/** Firebase treats a project whose id starts with "demo-" as existing only in the emulators. */
export const PROJECT_ID = 'demo-firstfoot';
export const APP_PORT = 8081;
/** WebAuthn accepts "localhost" as a domain, but no IP address. */
export const APP_ORIGIN = `http://localhost:${APP_PORT}`;
export const EMULATORS = firebaseConfig.emulators;

export function getEmulatorAddress(name: 'auth' | 'firestore' | 'functions' | 'hub'): string {
  return `${EMULATORS[name].host}:${EMULATORS[name].port}`;
}
