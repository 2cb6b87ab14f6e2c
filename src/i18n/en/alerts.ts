export const alerts = {
  channelName: 'Saved trains and routes',
  delay_one: 'Train {{number}} is {{count}} minute late',
  delay_other: 'Train {{number}} is {{count}} minutes late',
  cancellation: 'Train {{number}} is cancelled',
  notice: 'New notice: {{from}} → {{to}}',
  route: '{{from}} → {{to}}',
  view: 'View',
  allow: 'Allow notifications',
  openSettings: 'Open settings',
  permissionDenied: 'Notifications are off, so alerts will show only inside Peron.',
  settings: 'Settings',
};
