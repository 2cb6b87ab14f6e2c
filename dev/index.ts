import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { API_URL } from './addresses';
import { hasSpaceForWorkbench, Workbench } from './panel/Workbench';
import { createStandInAdapters } from './standIns/createStandInAdapters';

if (hasSpaceForWorkbench()) {
  registerRootComponent(Workbench);
} else {
  const adapters = createStandInAdapters();
  registerRootComponent(() => createElement(App, { apiUrl: API_URL, adapters }));
}
