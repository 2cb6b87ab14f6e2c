import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistStore } from 'redux-persist';

import { createStore } from '../src/store';

const KARLOVAC = { id: 'karlovac', name: 'Karlovac' };
const RIJEKA = { id: 'rijeka', name: 'Rijeka' };

/** What released apps have stored. Add a later version beside it; never edit it. */
const VERSION_1_SLICES = {
  alerts: { shownAlertIds: ['alert-1'] },
  preferences: { language: 'hr', starredStationIds: ['karlovac'] },
  search: { from: KARLOVAC, to: null, recentSearches: [{ from: KARLOVAC, to: RIJEKA }] },
  reportDraft: { draft: { userId: 'user-1', tripId: '2026-10-27_702', text: 'Gužva' } },
  session: {
    user: {
      id: 'user-1',
      displayName: 'Ana',
      email: null,
      authProvider: 'apple',
      role: 'user',
      suspendedUntil: null,
      language: 'hr',
      delayAlertsOn: true,
      cancellationAlertsOn: true,
      noticeAlertsOn: false,
    },
    isExpired: false,
  },
  favouriteEdits: {
    queue: [
      {
        id: 'edit-1',
        userId: 'user-1',
        type: 'add',
        favourite: { kind: 'train', trainNumber: '702', destinationName: null, alertsOn: true },
      },
      {
        id: 'edit-2',
        userId: 'user-1',
        type: 'remove',
        favourite: {
          kind: 'route',
          fromStationId: 'karlovac',
          fromStationName: 'Karlovac',
          toStationId: 'rijeka',
          toStationName: 'Rijeka',
          alertsOn: false,
        },
      },
    ],
  },
};

it.each(Object.entries(VERSION_1_SLICES))('restores version 1 of %s', async (name, expected) => {
  const fields = Object.entries({ ...expected, _persist: { version: 1, rehydrated: true } });
  const encodedFields = fields.map(([key, value]) => [key, JSON.stringify(value)]);
  await AsyncStorage.setItem(`persist:${name}`, JSON.stringify(Object.fromEntries(encodedFields)));
  const store = createStore();

  await new Promise((resolve) => persistStore(store, null, resolve));

  expect(store.getState()[name]).toMatchObject(expected);
});
