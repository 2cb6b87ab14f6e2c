export const rides = {
  start: "I'm on this train",
  active: "You're on this train",
  end: 'End ride',
  yourRide: 'Your ride',
  ended: 'Ride ended',
  offlineNote: 'Confirming a ride needs a connection',
  activeOfflineNote: "You're on this train. Posting needs a connection.",
  replacesRide: 'This ends your ride on train {{number}}',
  confirmTitle: 'Confirm your ride',
  privacy: 'Other passengers never see your location',
  checking: 'Checking…',
  allowLocation: 'Allow location',
  openSettings: 'Open settings',
  showTrain: 'Back to the train',
  retryNear: 'Try again near {{station}}.',
  suspendedUntil: "You can't confirm rides or post reports until {{date}} at {{time}}.",
  failedTitle: "Couldn't confirm your ride",
  states: {
    locating: {
      title: 'Finding your location',
      message: "We're checking that you're near this train. It takes a few seconds.",
    },
    confirmed: {
      title: "You're on this train",
      message: 'Until it reaches its last stop, you can tell other passengers how it is on board.',
    },
    ended: { title: 'Your ride has ended', message: 'Reports can be posted only during a ride.' },
    denied: {
      title: 'Your location is needed',
      message: "Without it we can't confirm that you're on this train. Peron checks it only once.",
    },
    blocked: {
      title: 'Location is off for Peron',
      message: "Without it we can't confirm that you're on this train. Allow it in your settings.",
    },
    approximate: {
      title: 'Precise location is needed',
      message:
        'Peron only has your approximate location, which can be kilometres off. Turn on precise location in your settings.',
    },
    noPosition: {
      title: "We couldn't find your location",
      message: 'Check that location services are on, or move closer to a window.',
    },
    offline: {
      title: "You're offline",
      message:
        "Confirming a ride needs a connection. We'll carry on as soon as you're back online.",
    },
    signedOut: {
      title: 'Sign in to confirm your ride',
      message: 'Reports come only from signed-in passengers who are on board.',
    },
  },
  refusalTitles: {
    ride_too_far: "We couldn't place you on this train",
    train_not_departed: "This train hasn't left yet",
    train_finished: 'This train has arrived',
    train_cancelled: 'This train is cancelled',
    train_not_found: "We don't know this train",
    ride_expired: "It's too late to confirm",
    user_suspended: 'Your account is suspended',
  },
};
