export const profile = {
  title: 'Profile',
  offline: "You're offline. Account changes need a connection.",
  guestTitle: "You're a guest",
  signInWithEmail: 'Sign in with email',
  signedInWith: { google: 'Signed in with Google', apple: 'Signed in with Apple' },
  noName: 'Choose a name',
  editName: 'Change display name',
  suspended: "You can't confirm rides or post reports until {{date}}.",
  delayAlertsOn: 'Delay alerts',
  cancellationAlertsOn: 'Cancellation alerts',
  noticeAlertsOn: 'Notice alerts',
  alertsNote: 'Alerts arrive while Peron is open.',
  languages: { hr: 'Hrvatski', en: 'English' },
  signOut: 'Sign out',
  signOutTitle: 'Sign out now?',
  signOutMessage:
    "Any changes to your saved trains and routes that haven't synced yet will be lost. Everything else stays in your account.",
  signOutConfirm: 'Sign out anyway',
  signedOut: "You're signed out",
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Your profile, saved trains, saved routes and rides are deleted for good. Your reports stay, signed “former passenger”, with no link to you.',
  deleteConfirm: 'Delete for good',
  deleted: 'Your account is deleted',
  disclaimer:
    'Peron is a community project. It is not the official app of HŽ Putnički prijevoz or HŽ Infrastruktura.',
  accountId: 'Account ID\n{{id}}',
  storedData: 'What Peron stores',
  credits: 'Data sources',
  topics: {
    guest: {
      title: 'As a guest',
      text: 'No profile. Recent searches and starred stations are kept only on your phone.',
    },
    account: {
      title: 'Your account',
      text: 'Your display name, language, and either your email and a scrambled form of your password, or an ID from Google or Apple.',
    },
    favourites: {
      title: 'Saved trains and routes',
      text: 'What you saved, your alert settings and your recent alerts.',
    },
    rides: {
      title: 'Rides and location',
      text: 'The train, and where you were when you confirmed the ride. Nobody else sees it, and it is deleted 7 days after the ride.',
    },
    reports: {
      title: 'Reports',
      text: 'Your reports, which are public with your display name, the reports you flagged, and any suspension. If you delete your account, reports stay without your name.',
    },
    timetable: {
      title: 'Timetable and notices',
      text: 'Published by HŽ Putnički prijevoz at hzpp.hr.',
    },
    liveData: {
      title: 'Delays and positions',
      text: 'Delays come from a community-run live feed. Positions are estimated from them, not measured by GPS.',
    },
    map: { title: 'Map', text: 'The map is drawn by Google Maps.' },
  },
};
