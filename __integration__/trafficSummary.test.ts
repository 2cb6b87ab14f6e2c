import { buildNotice, buildPeriod } from '../dev/fakeApi/noticeRoutes';
import { getTrafficSummary } from '../src/domain/trafficSummary';

const NOW = Date.parse('2026-10-27T16:07:00+01:00');
const STALE_CHECK_TIME = '2026-10-27T15:06:00+01:00';
const NOTICES = [
  buildNotice('buses'),
  buildNotice('landslide', { severity: 'severe' }),
  buildNotice('delays', { severity: 'info' }),
  buildNotice('expired', { active: false }),
];

function summarise(overrides, routes = []) {
  const checkedAt = '2026-10-27T16:00:00+01:00';
  return getTrafficSummary({ notices: NOTICES, checkedAt, ...overrides }, routes, NOW);
}

it.each([
  ['normal', [], { kind: 'noDisruptions' }],
  ['normal', [['delays']], { kind: 'worksOnRoutes', count: 1 }],
  ['severe', [], { kind: 'disruptions', count: 2 }],
  ['severe', [[], []], { kind: 'routesUnaffected' }],
  ['severe', [[], null], { kind: 'disruptions', count: 2 }],
  ['severe', [['buses', 'delays'], [], null], { kind: 'worksOnRoutes', count: 1 }],
  ['severe', [['buses'], ['landslide']], { kind: 'disruptionOnRoutes', count: 2 }],
])('describes trafficStatus=%s with routes=%j as %j', (trafficStatus, routes, detail) => {
  expect(summarise({ trafficStatus }, routes)).toEqual({ status: trafficStatus, detail });
});

it('returns an unknown status when checkedAt is null', () => {
  expect(summarise({ trafficStatus: 'normal', checkedAt: null })).toEqual({
    status: 'unknown',
    detail: { kind: 'unread' },
  });
});

it.each([
  ['normal', 'unknown'],
  ['disrupted', 'disrupted'],
])('returns trafficStatus=%s as %s when checkedAt is over an hour old', (trafficStatus, status) => {
  expect(summarise({ trafficStatus, checkedAt: STALE_CHECK_TIME }, [[]])).toEqual({
    status,
    detail: { kind: 'stale', checkedAt: STALE_CHECK_TIME },
  });
});

it('returns an unknown status when the notice behind a stale status has ended', () => {
  const notices = [buildNotice('buses', { periods: [buildPeriod('2026-10-24', '2026-10-25')] })];
  const checkedAt = '2026-10-25T12:00:00+01:00';

  expect(summarise({ trafficStatus: 'disrupted', checkedAt, notices }).status).toBe('unknown');
});
