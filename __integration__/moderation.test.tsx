import { screen } from '@testing-library/react-native';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildFlaggedReport } from '../dev/fakeApi/moderationRoutes';
import { device, press, restartApp } from './support/app';
import { launchSignedIn } from './support/auth';

const REPORT_TEXT = 'Standing room only.';
const SUSPEND_PATH = '/moderation/reports/{reportId}/suspend-author';

async function launchWithReport(overrides = {}) {
  device.backend.moderation.reports = [buildFlaggedReport(overrides)];
  await launchSignedIn('flagged-reports', { role: 'moderator' });
}

it('opens from Profile, which counts only the reports that await review', async () => {
  device.backend.moderation.reports = [
    buildFlaggedReport({ id: 'flagged', flagCount: 2 }),
    buildFlaggedReport({ id: 'auto-hidden', flagCount: 3, hidden: true }),
    buildFlaggedReport({ id: 'reviewed', hidden: true, reviewed: true }),
  ];
  await launchSignedIn('profile', { role: 'moderator' });

  await press('Flagged reports, 2 to review');

  expect(screen.getAllByText(/^\d flags?$/).map(({ children }) => children[0])).toEqual([
    '2 flags',
    '3 flags',
  ]);
});

it('has no entry on Profile for a user without the role', async () => {
  await launchSignedIn('profile');

  expect(screen.queryByLabelText(/^Flagged reports/)).toBeNull();
});

it('refuses a link for a user without the role, and sends no request', async () => {
  await launchSignedIn('flagged-reports');

  expect(screen.getByText('Moderators only')).toBeOnTheScreen();
  expect(device.backend.api.getRequests('get', '/moderation/reports')).toEqual([]);
});

it('says when the server has revoked the role', async () => {
  device.backend.api.refuse('get', '/moderation/reports', new Refusal(403, 'moderator_required'));

  await launchWithReport();

  expect(screen.getByText('Moderators only')).toBeOnTheScreen();
});

it.each([
  ['Hide', { hidden: false }],
  ['Keep hidden', { hidden: true }],
])('moves a report to the hidden ones on "%s"', async (label, overrides) => {
  await launchWithReport(overrides);

  await press(label);

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  await press('Hidden');
  expect(screen.getByText(REPORT_TEXT)).toBeOnTheScreen();
});

it.each([
  ['Restore', { hidden: true }],
  ['Dismiss flags', { hidden: false }],
])('makes a report public on "%s"', async (label, overrides) => {
  await launchWithReport(overrides);

  await press(label);

  expect(screen.getByText('The report is public, and its flags are cleared')).toBeOnTheScreen();
  expect(screen.queryByText(REPORT_TEXT)).toBeNull();
});

it('suspends the author after a confirmation, and shows until when', async () => {
  await launchWithReport();
  await press('Suspend author');

  await press('Suspend for 7 days');

  expect(screen.getByText('Author suspended until 3 Nov 16:07')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Suspend author')).toBeNull();
});

it('suspends nobody when the confirmation is cancelled', async () => {
  await launchWithReport();
  await press('Suspend author');

  await press('Cancel');

  expect(device.backend.api.getRequests('post', SUSPEND_PATH)).toEqual([]);
});

it('offers no suspension for a former passenger', async () => {
  await launchWithReport({ authorName: null });

  expect(screen.getByText(/^former passenger/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Suspend author')).toBeNull();
});

it('shows a refused suspension in the confirmation', async () => {
  device.backend.api.refuse('post', SUSPEND_PATH, new Refusal(404, 'author_not_found'));
  await launchWithReport();
  await press('Suspend author');

  await press('Suspend for 7 days');

  expect(screen.getByText('The author has deleted their account.')).toBeOnTheScreen();
});

it('keeps the report, with a message, when an action fails', async () => {
  const refusal = new Refusal(503, 'database_unavailable');
  device.backend.api.refuse('post', '/moderation/reports/{reportId}/hide', refusal);
  await launchWithReport();

  await press('Hide');

  expect(screen.getByText(/Please try again/)).toBeOnTheScreen();
  expect(screen.getByText(REPORT_TEXT)).toBeOnTheScreen();
});

it('shows the cached reports offline, with the actions disabled', async () => {
  await launchWithReport();
  await device.setOnline(false);

  await restartApp('flagged-reports');

  expect(screen.getByText("You're offline. Last updated 16:07.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Hide')).toBeDisabled();
});
