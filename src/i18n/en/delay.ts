export const delay = {
  onTime: 'On time',
  early: 'early',
  late: '+{{minutes}} min',
  cancelled: 'Cancelled',
  unknown: 'no live data',
  possiblyDeparted: 'May have left',
  spokenLate_one: '{{count}} minute late',
  spokenLate_other: '{{count}} minutes late',
  spokenEarly_one: '{{count}} minute early',
  spokenEarly_other: '{{count}} minutes early',
  direction: 'to {{station}}',
  category: { international: 'International', fast: 'Fast', regional: 'Regional', suburban: 'Suburban', bus: 'Bus' },
};
