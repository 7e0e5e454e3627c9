import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { ROUTE_NAMES, ROUTES } from './routes';
import type { RootParamList } from './types';

export const linking: LinkingOptions<RootParamList> = {
  prefixes: [createURL('/')],
  config: {
    // Puts the tabs under every linked screen, so that Back always has somewhere to go.
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: { Home: '', Community: 'community', Journey: 'journey', Inbox: 'inbox', Profile: 'profile' },
      },
      ...Object.fromEntries(ROUTE_NAMES.map((name) => [name, ROUTES[name].path])),
    },
  },
};
