import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../App';

import { createEmulatorBackend } from './createEmulatorBackend';

const backend = createEmulatorBackend();
registerRootComponent(() => createElement(App, { backend }));
