import type { Coordinates } from '../../lib/coordinates';

/**
 * `approximate` is granted without precise location. `denied` can still be requested, and includes
 * a permission that was never asked for. `blocked` changes only in the system settings.
 */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'blocked';

/** Foreground location. */
export interface LocationProvider {
  /** Reads the permission without a prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to null without a fix: no permission, location services off, or a timeout. */
  getCurrentPosition(): Promise<Coordinates | null>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export function canReadLocation(permission: LocationPermission): boolean {
  return permission === 'granted' || permission === 'approximate';
}
