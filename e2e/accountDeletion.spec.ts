import { randomUUID } from 'node:crypto';

import { getButton } from './support/accounts';
import { expect, test } from './support/fixtures';
import { findRideableTrain, signInPassenger } from './support/rides';

test('deletion removes favourites and anonymises reports (acceptance check 12)', async ({
  page,
}) => {
  const train = await findRideableTrain();
  const { api } = await signInPassenger(page, train);
  const text = randomUUID();
  await api.POST('/trains/{tripId}/reports', {
    params: { path: { tripId: train.tripId } },
    body: { type: 'other', text },
  });
  await api.PUT('/me/favourites/trains/{number}', {
    params: { path: { number: train.number } },
    body: { alertsOn: false },
  });
  await page.goto('/');
  await expect(page.getByText('Your trains')).toBeVisible();

  await getButton(page, 'Profile').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Save a train or route to see it here')).toBeVisible();
  expect((await api.GET('/me/favourites')).response.status).toBe(401);
  await page.goto(`/train/${train.tripId}?tab=reports`);
  await expect(page.getByText(text).locator('..')).toContainText('former passenger');
});
