import type { Schema } from '../lib/apiTypes';
import { HOUR_MS, MINUTE_MS, toTimestamp } from './time';
import type { Train } from './trains';

export type Ride = Schema<'Ride'>;

const OFFER_PERIOD_BEFORE_DEPARTURE_MS = HOUR_MS;
const OFFER_PERIOD_AFTER_ARRIVAL_MS = 30 * MINUTE_MS;

/** A stored ride expires on time while offline too. */
export function isRideActive(ride: Ride, now: number): boolean {
  return ride.state === 'active' && now < toTimestamp(ride.expiresAt);
}

/**
 * Returns whether someone could plausibly be on the train, or about to board it. The server
 * decides a confirmation, and explains a refusal near these limits.
 */
export function canOfferRide(train: Train, now: number): boolean {
  switch (train.state) {
    case 'running':
      return true;
    case 'cancelled':
      return false;
    case 'scheduled':
      return toTimestamp(train.schedDep) - now <= OFFER_PERIOD_BEFORE_DEPARTURE_MS;
    case 'finished':
      // A train that finished only by its schedule may be late and still on its way.
      return (
        train.delayMin === null && now - toTimestamp(train.schedArr) < OFFER_PERIOD_AFTER_ARRIVAL_MS
      );
  }
}
