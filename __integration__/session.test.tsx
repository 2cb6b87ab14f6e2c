import { screen } from '@testing-library/react-native';

import { device, launchApp } from './support/app';
import { launchSignedIn, submitSignIn } from './support/auth';

it('stores the token in secure storage and closes sign-in', async () => {
  device.backend.auth.addUser();
  await launchApp('sign-in');

  await submitSignIn();

  expect(device.secureItems.get('sessionToken')).toBe('token-1');
  expect(screen.queryByLabelText('Password')).toBeNull();
});

it('sends the stored token after a launch', async () => {
  await launchSignedIn('timetable');

  expect(device.backend.api.getRequests('get', '/stations')[0].token).toBe('token-1');
});

it('returns to the same screen after a 401 and a new sign-in', async () => {
  device.backend.api.handle('get', '/stations', ({ token }) => {
    if (token === 'token-1') device.backend.auth.requireUser(null);
    return { stations: device.backend.timetable.stations };
  });
  await launchSignedIn('timetable');

  await submitSignIn();

  expect(screen.getByLabelText('Find trains')).toBeOnTheScreen();
});
