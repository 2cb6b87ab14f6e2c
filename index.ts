import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { App } from './src/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; see .env.example');

const adapters = createNativeAdapters(apiUrl);

registerRootComponent(() => createElement(App, { apiUrl, adapters }));
