import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildTrip } from '../dev/fakeApi/timetableRoutes';
import { advanceTime, device, launchApp, press, restartApp, typeText } from './support/app';

async function chooseStations(fromName, toName) {
  await press(/^From: /);
  await press(fromName);
  await press(/^To: /);
  await press(toName);
}

it('rejects a search with the same from- and to-station (acceptance check 2)', async () => {
  await launchApp('timetable');
  await chooseStations('Karlovac', 'Karlovac');

  await press('Find trains');

  expect(screen.getByText('Choose two different stations')).toBeOnTheScreen();
  expect(device.backend.api.getRequests('get', '/timetable')).toEqual([]);
});

it('asks for the stations when one is missing', async () => {
  await launchApp('timetable');

  await press('Find trains');

  expect(screen.getByText(/^Choose where you leave from/)).toBeOnTheScreen();
});

it('lists the trains between the chosen stations', async () => {
  device.backend.timetable.tripsByDate['2026-10-27'] = [
    buildTrip('702', '2026-10-27T16:12:00+01:00'),
  ];
  await launchApp('timetable');
  await chooseStations('Zagreb Glavni kolodvor', 'Karlovac');

  await press('Find trains');

  expect(screen.getByLabelText(/^Train 702 to Rijeka, departs 16:12/)).toBeOnTheScreen();
});

it('swaps the stations', async () => {
  await launchApp('timetable');
  await chooseStations('Rijeka', 'Karlovac');

  await press('Swap stations');

  expect(screen.getByLabelText('From: Karlovac')).toBeOnTheScreen();
  expect(screen.getByLabelText('To: Rijeka')).toBeOnTheScreen();
});

it('selects the best match when the station search is submitted', async () => {
  await launchApp('timetable');
  await press(/^From: /);
  await typeText('Search stations', 'cakovec');

  fireEvent(screen.getByLabelText('Search stations'), 'submitEditing');
  await advanceTime();

  expect(screen.getByLabelText('From: Čakovec')).toBeOnTheScreen();
});

it('says when no station matches', async () => {
  await launchApp('station-picker/from');

  await typeText('Search stations', 'london');

  expect(screen.getByText('No station found')).toBeOnTheScreen();
});

it('limits the date picker to today and the next 30 days', async () => {
  await launchApp('timetable');

  await press('Date: Today, 27 Oct');

  expect(device.pickerProps).toMatchObject({
    minimumDate: '2026-10-27',
    maximumDate: '2026-11-26',
  });
});

it('searches the date that the picker returns', async () => {
  device.backend.timetable.tripsByDate['2026-10-30'] = [
    buildTrip('4050', '2026-10-30T06:29:00+01:00'),
  ];
  await launchApp('timetable');
  await chooseStations('Rijeka', 'Karlovac');
  await press(/^Date: /);
  await act(async () => device.pickerProps.onSelect('2026-10-30'));

  await press('Find trains');

  expect(screen.getByLabelText(/^Train 4050/)).toBeOnTheScreen();
});

it('keeps a recent search after a restart', async () => {
  await launchApp('timetable');
  await chooseStations('Rijeka', 'Karlovac');
  await press('Find trains');

  await restartApp('timetable');

  expect(screen.getByLabelText('Karlovac, from Rijeka')).toBeOnTheScreen();
});

it('clears the recent searches', async () => {
  await launchApp('timetable');
  await chooseStations('Rijeka', 'Karlovac');
  await press('Find trains');
  await press('Back');

  await press('Clear');

  expect(screen.queryByLabelText('Karlovac, from Rijeka')).toBeNull();
});

it('says "Croatian time" on a device in another time zone', async () => {
  await launchApp('timetable');

  expect(screen.getByText('Croatian time')).toBeOnTheScreen();
});
