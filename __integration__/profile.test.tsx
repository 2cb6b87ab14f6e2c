import { fireEvent, screen } from '@testing-library/react-native';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildReport } from '../dev/fakeApi/reportRoutes';
import { buildTrain } from '../dev/fakeApi/trainRoutes';
import { advanceTime, device, launchApp, press, restartApp, typeText } from './support/app';
import { launchSignedIn, readAsyncStorage, submitSignIn } from './support/auth';

const GUEST_TITLE = "You're a guest";

/** `toBeChecked` does not recognise Android's native switch, which names its value `on`. */
function isSwitchOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

async function turnOffDelayAlerts() {
  fireEvent(screen.getByLabelText('Delay alerts'), 'valueChange', false);
  await advanceTime();
}

describe('a guest', () => {
  beforeEach(() => launchApp('profile'));

  it('sees the disclaimer and no account controls', () => {
    expect(screen.getByText(/It is not the official app/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete account')).toBeNull();
  });

  it('returns to Profile after signing in', async () => {
    device.backend.auth.addUser();
    await press('Sign in with email');

    await submitSignIn();

    expect(screen.getByLabelText(/^Ana, ana@example.com/)).toBeOnTheScreen();
  });

  it('keeps the chosen language after a restart', async () => {
    await press('Hrvatski');

    await restartApp('profile');

    expect(screen.getByText('Niste prijavljeni')).toBeOnTheScreen();
  });

  it.each([
    ['What Peron stores', /where you were when you confirmed the ride/],
    ['Data sources', /^Published by HŽ Putnički prijevoz/],
  ])('opens "%s"', async (title, expectedText) => {
    await press(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a signed-in user', () => {
  let user;
  beforeEach(async () => {
    user = await launchSignedIn('profile');
  });

  it('sees the account id', () => {
    expect(screen.getByText(`Account ID ${user.id}`)).toBeOnTheScreen();
  });

  it('is still signed in after an offline restart', async () => {
    await device.setOnline(false);

    await restartApp('profile');

    expect(screen.getByLabelText(/^Ana, /)).toBeOnTheScreen();
  });

  it('changes the display name', async () => {
    await press(/Change display name$/);
    await typeText('Display name', '  Ana   Marija ');

    await press('Save name');

    expect(screen.getByLabelText(/^Ana Marija, /)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save name')).toBeNull();
  });

  it('turns one kind of alert off', async () => {
    await turnOffDelayAlerts();

    expect(user).toMatchObject({ delayAlertsOn: false, noticeAlertsOn: true });
    expect(isSwitchOn('Delay alerts')).toBe(false);
  });

  it('sees the toggle return, with a message, when the server fails', async () => {
    device.backend.api.refuse('patch', '/me', new Refusal(503, 'database_unavailable'));

    await turnOffDelayAlerts();

    expect(isSwitchOn('Delay alerts')).toBe(true);
    expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
  });

  it('stores the chosen language in the account', async () => {
    await press('Hrvatski');

    expect(user.language).toBe('hr');
  });

  it('sees the end of a suspension that began after sign-in', async () => {
    user.suspendedUntil = '2026-11-03T16:00:00+01:00';

    await restartApp('profile');

    expect(screen.getByText(/post reports until 3 Nov 16:00/)).toBeOnTheScreen();
  });

  it('revokes the token at sign-out', async () => {
    await press('Sign out');

    expect(device.backend.auth.userIdsByToken.size).toBe(0);
    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
  });

  it('leaves no personal data on the device after sign-out', async () => {
    await press('Sign out');

    expect(device.secureItems.size).toBe(0);
    expect(await readAsyncStorage()).not.toContain(user.id);
  });

  it('signs out offline after a warning about unsent edits', async () => {
    await device.setOnline(false);
    await press('Sign out');

    await press('Sign out anyway');

    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
  });

  it('keeps the account when the deletion is cancelled', async () => {
    await press('Delete account');

    await press('Cancel');

    expect(device.backend.auth.users.has(user.id)).toBe(true);
  });

  it('cannot cancel a deletion that has been sent', async () => {
    device.backend.api.handle('delete', '/me', () => new Promise(() => undefined));
    await press('Delete account');

    await press('Delete for good');

    expect(screen.getByLabelText('Cancel')).toBeDisabled();
  });

  it('stays signed in, with a message, when the deletion fails', async () => {
    await device.setOnline(false);
    await press('Delete account');

    await press('Delete for good');

    expect(screen.getByText(/^Can't reach Peron/)).toBeOnTheScreen();
    expect(device.secureItems.has('sessionToken')).toBe(true);
  });

  it('leaves no personal data on the device after the deletion', async () => {
    await press('Delete account');

    await press('Delete for good');

    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
    expect(device.secureItems.size).toBe(0);
    expect(await readAsyncStorage()).not.toContain(user.id);
  });
});

it('stores no personal response that arrives after sign-out', async () => {
  let sendResponse;
  device.backend.api.handle(
    'get',
    '/moderation/reports',
    () => new Promise((resolve) => (sendResponse = () => resolve({ reports: [] }))),
  );
  const user = await launchSignedIn('profile', { role: 'moderator' });
  await press('Sign out');

  sendResponse();
  await advanceTime();

  expect(await readAsyncStorage()).not.toContain(user.id);
});

describe('a 401', () => {
  beforeEach(async () => {
    await launchSignedIn('profile');
    device.backend.auth.userIdsByToken.clear();
  });

  it('opens sign-in and removes the token', async () => {
    await turnOffDelayAlerts();

    expect(screen.getByText('Sign in again')).toBeOnTheScreen();
    expect(device.secureItems.size).toBe(0);
  });

  it('returns to the same screen after sign-in', async () => {
    await restartApp('profile');

    await submitSignIn();

    expect(screen.getByLabelText('Delay alerts')).toBeOnTheScreen();
  });

  it('lets the user continue as a guest', async () => {
    await restartApp('profile');

    await press('Back');

    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
  });
});

it('removes favourites and anonymises reports at account deletion (acceptance check 12)', async () => {
  const { auth, favourites, reports, trains } = device.backend;
  const user = auth.addUser();
  const train = buildTrain('702', '2026-10-27T15:40:00+01:00');
  trains.runs = [train];
  favourites.saveTrain(user.id, train.number);
  reports.items = [{ ...buildReport(train.tripId, { authorName: 'Ana' }), authorId: user.id }];
  const reportsPath = `train/${train.tripId}?tab=reports`;
  await launchSignedIn(reportsPath);
  expect(screen.getByText(/^Ana · /)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('Your trains')).toBeOnTheScreen();

  await press('Profile');
  await press('Delete account');
  await press('Delete for good');

  await press('Back');
  expect(screen.getByText('Save a train or route to see it here')).toBeOnTheScreen();
  await restartApp(reportsPath);
  expect(screen.getByText(/^former passenger · /)).toBeOnTheScreen();
});
