import { getButton, signInNewUser } from '../support/accounts';
import { updateDeviceSettings } from '../support/device';
import { findRideableTrain, placePhone } from '../support/rides';
import { failRequests, scene, stallRequests } from './scene';

const REFUSAL_CODES = [
  'train_not_departed',
  'train_finished',
  'train_cancelled',
  'ride_expired',
  'user_suspended',
] as const;

async function openTrain(page, distanceKm: number) {
  const train = await findRideableTrain();
  await signInNewUser(page);
  await page.goto(`/train/${train.tripId}`);
  await placePhone(page, train, distanceKm);
}

scene('a confirmed ride', async ({ page, t, capture }) => {
  await openTrain(page, 0);
  await getButton(page, t('rides.start')).click();
  await page.getByText(t('rides.states.confirmed.message')).waitFor();
  await capture('ride-confirm-success');

  await getButton(page, t('rides.showTrain')).click();
  await capture('ride-active');

  await updateDeviceSettings(page, { isOffline: true });
  await capture('ride-active-offline');

  await updateDeviceSettings(page, { isOffline: false });
  await page.goto('/');
  await page.getByText(t('rides.yourRide')).waitFor();
  await capture('ride-on-now');
});

scene('ride confirm after the ride has ended', async ({ page, t, capture }) => {
  await page.clock.install();
  await openTrain(page, 0);
  await getButton(page, t('rides.start')).click();
  await page.getByText(t('rides.states.confirmed.message')).waitFor();
  await page.route('**/me/ride', (route) => route.fulfill({ json: { ride: null } }));
  await page.clock.fastForward('00:31');
  await page.getByText(t('rides.states.ended.title')).waitFor();
  await capture('ride-confirm-ended');
});

scene('ride confirm, too far and then offline', async ({ page, t, capture }) => {
  await openTrain(page, 50);
  await getButton(page, t('rides.start')).click();
  await page.getByText(t('rides.refusalTitles.ride_too_far')).waitFor();
  await capture('ride-confirm-too-far');

  await updateDeviceSettings(page, { isOffline: true });
  await capture('ride-confirm-offline');
});

scene('ride confirm without a usable location', async ({ page, t, capture }) => {
  await openTrain(page, 0);
  await updateDeviceSettings(page, { position: null });
  await getButton(page, t('rides.start')).click();
  await page.getByText(t('rides.states.noPosition.title')).waitFor();
  await capture('ride-confirm-no-position');

  for (const locationPermission of ['approximate', 'blocked', 'denied'] as const) {
    await updateDeviceSettings(page, { locationPermission });
    await getButton(page, t('common.retry')).click();
    await page.getByText(t(`rides.states.${locationPermission}.title`)).waitFor();
    await capture(`ride-confirm-${locationPermission}`);
  }
});

scene('ride confirm after an error, then locating', async ({ page, t, capture }) => {
  await openTrain(page, 0);
  await failRequests(page, '/rides');
  await getButton(page, t('rides.start')).click();
  await page.getByText(t('rides.failedTitle')).waitFor();
  await capture('ride-confirm-error');

  await stallRequests(page, '/rides');
  await getButton(page, t('common.retry')).click();
  await capture('ride-confirm-locating');
});

scene('ride confirm refusals', async ({ page, t, capture }) => {
  await openTrain(page, 0);
  for (const code of REFUSAL_CODES) {
    const suspendedUntil = code === 'user_suspended' ? '2027-03-14T16:07:00+01:00' : null;
    await page.route('**/rides', (route) =>
      route.fulfill({ status: 409, json: { code, detail: code, suspendedUntil } }),
    );
    await getButton(page, t('rides.start')).click();
    await page.getByText(t(`rides.refusalTitles.${code}`)).waitFor();
    await capture(`ride-confirm-${code.replaceAll('_', '-')}`);
    await getButton(page, t('common.back')).click();
  }
});

scene('ride confirm after the session has expired', async ({ page, t, capture }) => {
  await openTrain(page, 0);
  await failRequests(page, '/rides', 401, 'unauthorized');
  await getButton(page, t('rides.start')).click();
  await page.getByText(t('auth.expiredTitle')).waitFor();
  await getButton(page, t('common.back')).click();
  await page.getByText(t('rides.states.signedOut.title')).waitFor();
  await capture('ride-confirm-signed-out');
});
