import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildRide } from '../dev/fakeApi/rideRoutes';
import { advanceTime, device, press, restartApp, typeText } from './support/app';
import { readAsyncStorage, submitSignIn } from './support/auth';
import { launchWithActiveRide, sendServerMessage, TRAIN, TRAIN_PATH } from './support/rides';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => undefined),
}));

const REPORTS_ROUTE = '/trains/{tripId}/reports';
const TEXT_FIELD = 'Details (optional)';

function getSubmitButton() {
  return screen.getAllByRole('button', { name: /^Post (report|again)/ }).at(-1);
}

async function submitForm() {
  fireEvent.press(getSubmitButton());
  await advanceTime();
}

async function fillForm(text = 'No seats left') {
  await press('Post report');
  await press('Crowded');
  await typeText(TEXT_FIELD, text);
}

async function postReport(text?: string) {
  await fillForm(text);
  await submitForm();
}

function refusePosts(...refusal: ConstructorParameters<typeof Refusal>) {
  device.backend.api.refuse('post', REPORTS_ROUTE, new Refusal(...refusal));
}

function getPostRequests() {
  return device.backend.api.getRequests('post', REPORTS_ROUTE);
}

it("shows a toast, and the report once and as the user's own", async () => {
  await launchWithActiveRide();

  await postReport();
  const { authorId: _authorId, ...report } = device.backend.reports.items[0];
  await sendServerMessage({ type: 'report', report });

  expect(screen.getByText('Report posted')).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalled();
  expect(screen.getAllByText('No seats left')).toHaveLength(1);
  expect(screen.queryByLabelText(/^Flag report/)).toBeNull();
});

it('starts empty after a report was posted', async () => {
  await launchWithActiveRide();
  await postReport();

  await press('Post report');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('');
});

it('counts down the wait of a 429 and keeps the draft (acceptance check 7)', async () => {
  await launchWithActiveRide();
  await postReport();
  refusePosts(429, 'report_too_soon', { headers: { 'Retry-After': '125' } });

  await postReport('Still full');
  expect(screen.getByText(/once every 3 minutes. Please wait/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Post again in 2:05')).toBeDisabled();
  await advanceTime(126_000);

  expect(getSubmitButton()).toBeEnabled();
  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('Still full');
});

it('is disabled offline, with the reason (acceptance check 9)', async () => {
  await launchWithActiveRide();

  await device.setOnline(false);

  expect(screen.getByLabelText('Post report')).toBeDisabled();
  expect(screen.getByText(/Posting needs a connection/)).toBeOnTheScreen();
});

it('disables the open form when the connection drops', async () => {
  await launchWithActiveRide();
  await fillForm();

  await device.setOnline(false);

  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByText("You're offline. Posting needs a connection.")).toBeOnTheScreen();
});

it('requires a type', async () => {
  await launchWithActiveRide();
  await press('Post report');

  await submitForm();

  expect(screen.getByText('Choose what your report is about')).toBeOnTheScreen();
  expect(getPostRequests()).toEqual([]);
});

it('accepts 140 emoji', async () => {
  await launchWithActiveRide();

  await postReport('🚆'.repeat(140));

  expect(device.backend.reports.items[0].text).toBe('🚆'.repeat(140));
});

it('refuses 141 characters at the field', async () => {
  await launchWithActiveRide();

  await postReport('a'.repeat(141));

  expect(screen.getByText('Use at most 140 characters')).toBeOnTheScreen();
  expect(screen.getByText('141 / 140')).toBeOnTheScreen();
  expect(getPostRequests()).toEqual([]);
});

it.each(
  [
    ['report_text_invalid', /hidden characters/],
    ['report_limit_reached', /10 reports on this ride/],
    ['ride_required', /Your ride on this train has ended/],
    ['user_suspended', /until 3 Nov at 16:07/, { suspendedUntil: '2026-11-03T16:07:00+01:00' }],
  ].map(([code, expectedMessage, body]) => ({ code, expectedMessage, body })),
)('explains the refusal $code and keeps the draft', async ({ code, expectedMessage, body }) => {
  await launchWithActiveRide();
  refusePosts(403, code, { body });

  await postReport();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('No seats left');
});

it('stays open until a pending post has its outcome', async () => {
  await launchWithActiveRide();
  device.backend.api.handle('post', REPORTS_ROUTE, async () => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    throw new Refusal(409, 'report_limit_reached');
  });
  await postReport();

  await press('Close');
  await advanceTime(5000);

  expect(screen.getByText(/10 reports on this ride/)).toBeOnTheScreen();
});

it('keeps the draft across a 401', async () => {
  await launchWithActiveRide();
  device.backend.auth.userIdsByToken.clear();
  await postReport();

  await submitSignIn();
  await press('Post report');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('No seats left');
});

it("does not show another account's draft", async () => {
  await launchWithActiveRide();
  device.backend.auth.addUser({ id: 'user-marko', email: 'marko@example.com' });
  device.backend.rides.activeRidesByUserId.set('user-marko', buildRide(TRAIN));
  device.backend.auth.userIdsByToken.clear();
  await postReport();

  await submitSignIn('marko@example.com');
  await press('Post report');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('');
});

it('removes the draft from the device at sign-out', async () => {
  await launchWithActiveRide();
  await fillForm();
  await restartApp('profile');

  await press('Sign out');

  expect(await readAsyncStorage()).not.toContain('No seats left');
});

it('keeps the draft of a failed post across a restart', async () => {
  await launchWithActiveRide();
  refusePosts(503, 'database_unavailable');
  await postReport();

  await restartApp(TRAIN_PATH);
  await press('Post report');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('No seats left');
  expect(screen.getByLabelText('Crowded')).toBeChecked();
});
