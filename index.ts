import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { StartupFailure } from './src/components/app/StartupFailure';
import { createBackend } from './src/services/firebase/createBackend';

const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

const operatorEmail = process.env.EXPO_PUBLIC_OPERATOR_EMAIL;

if (apiKey && projectId && operatorEmail) {
  const backend = createBackend({ apiKey, projectId }, operatorEmail);
  registerRootComponent(() => createElement(App, { backend }));
} else {
  const message =
    'This build has no backend. Set EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID ' +
    'and EXPO_PUBLIC_OPERATOR_EMAIL, then build again.';
  registerRootComponent(() => createElement(StartupFailure, { message }));
}
