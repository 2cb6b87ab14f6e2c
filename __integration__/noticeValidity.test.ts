import { buildNotice, buildPeriod } from '../dev/fakeApi/noticeRoutes';
import { i18n } from '../src/i18n';
import {
  formatNoticeHeading,
  formatNoticePeriod,
  formatNoticeSummary,
} from '../src/domain/noticeLabels';
import { getLatestNotices, getNoticePhase, isNoticeCheckStale } from '../src/domain/notices';

const NOW = Date.parse('2026-10-27T16:07:00+01:00');

describe('getNoticePhase', () => {
  const notice = buildNotice('Knin', {
    periods: [buildPeriod('2026-11-02', '2026-11-06'), buildPeriod('2026-11-09', '2026-11-12')],
  });

  it.each([
    ['2026-11-01T23:59:59+01:00', 'upcoming'],
    ['2026-11-02T00:00:00+01:00', 'active'],
    ['2026-11-07T12:00:00+01:00', 'upcoming'],
    ['2026-11-12T23:59:59+01:00', 'active'],
    ['2026-11-13T00:00:00+01:00', 'expired'],
  ])('at %s returns %s for 2-6 and 9-12 November', (now, expected) => {
    expect(getNoticePhase(notice, Date.parse(now))).toBe(expected);
  });
});

describe('getLatestNotices', () => {
  const getLatestIds = (notices) => getLatestNotices(notices, NOW).map(({ id }) => id);

  it('returns the 3 notices that were first seen most recently', () => {
    const notices = ['21', '24', '22', '23'].map((day) =>
      buildNotice(day, { firstSeenAt: `2026-10-${day}T08:00:00+02:00` }),
    );

    expect(getLatestIds(notices)).toEqual(['24', '23', '22']);
  });

  it('puts an active notice before a newer upcoming one', () => {
    const upcomingNotice = buildNotice('upcoming', {
      periods: [buildPeriod('2026-11-02', null)],
      firstSeenAt: '2026-10-27T08:00:00+01:00',
    });

    expect(getLatestIds([upcomingNotice, buildNotice('active')])).toEqual(['active', 'upcoming']);
  });

  it('omits a notice that expired while it was cached as active', () => {
    const periods = [buildPeriod('2026-10-25', '2026-10-26')];

    expect(getLatestIds([buildNotice('expired', { periods, active: true })])).toEqual([]);
  });
});

it.each([
  ['2026-10-27T15:07:00+01:00', false],
  ['2026-10-27T15:06:59+01:00', true],
])('isNoticeCheckStale(%s) returns %s at 16:07', (checkedAt, expected) => {
  expect(isNoticeCheckStale(checkedAt, NOW)).toBe(expected);
});

it.each([
  ['2026-10-26', '2026-10-30', 'until 30\u00A0Oct'],
  ['2026-10-26', '2026-10-27', 'today'],
  ['2026-10-26', null, 'until further notice'],
  ['2026-11-02', '2026-11-06', 'from 2\u00A0Nov'],
  ['2026-10-25', '2026-10-26', 'ended 26\u00A0Oct'],
])('formatNoticeSummary describes %s..%s as "%s"', (firstDate, lastDate, expected) => {
  const notice = buildNotice('Knin', { periods: [buildPeriod(firstDate, lastDate)] });

  expect(formatNoticeSummary(notice, NOW, i18n.t)).toBe(`Replacement buses · ${expected}`);
});

it.each([
  ['2026-11-02', 'Mon 2 Nov'],
  ['2026-11-06', 'Mon 2 Nov – Fri 6 Nov'],
  [null, 'Mon 2 Nov – until further notice'],
])('formatNoticePeriod describes 2026-11-02..%s as "%s"', (lastDate, expected) => {
  expect(formatNoticePeriod(buildPeriod('2026-11-02', lastDate), i18n.t)).toBe(expected);
});

it('formatNoticeHeading keeps the hyphen within a station name', () => {
  const notice = buildNotice('Novska - Nova Kapela-Batrina/Pleternica - Požega');

  expect(formatNoticeHeading(notice)).toBe('Novska – Nova Kapela-Batrina / Pleternica – Požega');
});
