import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createEmulatorBackend } from './createEmulatorBackend';
import { App } from '../../App';

const backend = createEmulatorBackend();
registerRootComponent(() => createElement(App, { backend }));
