import { createAccount, getButton, signInNewUser, submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { findRideableTrain, placePhone, signInPassenger } from './support/rides';

const START_RIDE = "I'm on this train";

test('confirms a ride within 1 km of the train (acceptance check 4)', async ({ page }) => {
  const train = await findRideableTrain();
  const { api } = await signInNewUser(page);
  await page.goto(`/train/${train.tripId}`);
  await placePhone(page, train, 0.9);

  await getButton(page, START_RIDE).click();

  await expect(getButton(page, 'Post report')).toBeVisible();
  const { data } = await api.GET('/me/ride');
  expect(data.ride).toMatchObject({ tripId: train.tripId, state: 'active' });
});

test('refuses a ride 50 km away and stores none (acceptance check 5)', async ({ page }) => {
  const train = await findRideableTrain();
  const { api } = await signInNewUser(page);
  await page.goto(`/train/${train.tripId}`);
  await placePhone(page, train, 50);

  await getButton(page, START_RIDE).click();

  await expect(page.getByText("We couldn't place you on this train")).toBeVisible();
  expect((await api.GET('/me/ride')).data.ride).toBeNull();
});

test('continues the confirmation after a guest has signed in', async ({ page }) => {
  const train = await findRideableTrain();
  const { email } = await createAccount();
  await page.goto(`/train/${train.tripId}`);
  await placePhone(page, train, 0);

  await getButton(page, START_RIDE).click();
  await submitSignIn(page, email);

  await expect(getButton(page, 'Post report')).toBeVisible();
});

test('shows the active ride on Now, and ends it', async ({ page }) => {
  const train = await findRideableTrain();
  const { api } = await signInPassenger(page, train);
  await page.goto('/');

  await page.getByRole('button', { name: new RegExp(`^Train ${train.number} to`) }).click();
  await getButton(page, 'End ride').click();

  await expect(getButton(page, START_RIDE)).toBeVisible();
  expect((await api.GET('/me/ride')).data.ride).toBeNull();
});
