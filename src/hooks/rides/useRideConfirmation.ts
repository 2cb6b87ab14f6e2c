import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getResponseData } from '../../services/api/client';
import { useServices } from '../../services/context';
import { playConfirmationHaptic } from '../../services/haptics';
import { useIsForeground } from '../app/useIsForeground';
import { useIsOnline } from '../app/useIsOnline';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useActiveRide, useSetActiveRide } from './useActiveRide';

/** How an attempt ended, unless the request failed. */
type Outcome = 'confirmed' | 'denied' | 'blocked' | 'approximate' | 'noPosition';

export type RideConfirmationState =
  | { kind: Outcome | 'locating' | 'ended' | 'offline' | 'signedOut' }
  | { kind: 'failed'; error: Error };

const PERMISSION_OUTCOMES: (Outcome | undefined)[] = ['denied', 'blocked', 'approximate'];

interface RideConfirmation {
  state: RideConfirmationState;
  retry: () => void;
}

/** Confirms a ride on `tripId` as soon as the user is signed in and online. */
export function useRideConfirmation(tripId: string): RideConfirmation {
  const { api, adapters } = useServices();
  const { location } = adapters;
  const isSignedIn = useCurrentUser() !== null;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isRideActive = useActiveRide()?.tripId === tripId;
  const setActiveRide = useSetActiveRide();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function confirmRide(): Promise<Outcome> {
    const permission = await location.requestPermission();
    if (permission !== 'granted') return permission;
    const position = await location.getCurrentPosition();
    // Leaving the screen cancels the attempt, so a late position must not start a ride.
    if (!position || !isMounted.current) return 'noPosition';
    const ride = await getResponseData(api.POST('/rides', { body: { tripId, ...position } }));
    void setActiveRide(ride);
    playConfirmationHaptic();
    return 'confirmed';
  }

  const {
    mutate,
    reset,
    data: outcome,
    error,
    isPending,
  } = useMutation({ mutationFn: confirmRide });
  const lacksPermission = PERMISSION_OUTCOMES.includes(outcome);

  // An outcome belongs to its account, and another one can sign in after a 401.
  useEffect(() => {
    if (!isSignedIn) reset();
  }, [isSignedIn, reset]);

  // A reconnect must not prompt again: Android treats a second denial as permanent.
  const startAttempt = useEffectEvent(() => {
    if (outcome !== 'confirmed' && !lacksPermission && !isPending) mutate();
  });
  useEffect(() => {
    if (isSignedIn && isOnline) startAttempt();
  }, [isSignedIn, isOnline]);

  // Reads the permission without a prompt: on Android a prompt is itself a return to the foreground.
  const resumeAfterSettings = useEffectEvent(async () => {
    if (!lacksPermission) return;
    if ((await location.getPermission()) === 'granted') mutate();
  });
  useEffect(() => {
    if (isForeground) void resumeAfterSettings();
  }, [isForeground]);

  function getState(): RideConfirmationState {
    if (outcome === 'confirmed' && isSignedIn) return { kind: isRideActive ? outcome : 'ended' };
    if (!isOnline) return { kind: 'offline' };
    if (!isSignedIn) return { kind: 'signedOut' };
    return error ? { kind: 'failed', error } : { kind: outcome ?? 'locating' };
  }

  return { state: getState(), retry: () => mutate() };
}
