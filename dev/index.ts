import './preview.css';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';

import { App } from '../src/App';
import { API_URL } from './addresses';
import { hasSpaceForWorkbench, Workbench } from './panel/Workbench';
import { createStandInAdapters } from './standIns/createStandInAdapters';

// In the sign-in pop-up, this call hands the redirect to the app's window, which closes the pop-up.
if (maybeCompleteAuthSession().type === 'success') {
  registerRootComponent(() => null);
} else if (hasSpaceForWorkbench()) {
  registerRootComponent(Workbench);
} else {
  const adapters = createStandInAdapters();
  registerRootComponent(() => createElement(App, { apiUrl: API_URL, adapters }));
}
