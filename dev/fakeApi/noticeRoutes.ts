import type { Schema } from '../../src/lib/apiTypes';
import type { FakeApi } from './FakeApi';
import { STATIONS } from './timetableRoutes';

/** Builds a period from the start of `firstDate` to the end of `lastDate`, in winter time. */
export function buildPeriod(firstDate: string, lastDate: string | null): Schema<'NoticePeriod'> {
  return {
    validFrom: `${firstDate}T00:00:00+01:00`,
    validTo: lastDate && `${lastDate}T23:59:59+01:00`,
  };
}

const DEFAULT_PERIOD = buildPeriod('2026-10-26', '2026-10-30');

/** Builds a notice of replacement buses from 26 to 30 October 2026. Its id is its `heading`. */
export function buildNotice(
  heading: string,
  overrides: Partial<Schema<'Notice'>> = {},
): Schema<'Notice'> {
  const { periods = [DEFAULT_PERIOD] } = overrides;
  const line = { id: 'karlovac_rijeka', stations: [STATIONS.karlovac, STATIONS.rijeka] };
  return {
    id: heading,
    title: `${heading} (26. - 30.10.)`,
    heading,
    body: 'Zbog radova na pruzi putnike prevoze autobusi.',
    kind: 'replacement_buses',
    severity: 'disrupted',
    lineIds: [line.id],
    lines: [line],
    links: [],
    validFrom: (periods[0] ?? DEFAULT_PERIOD).validFrom,
    validTo: (periods.at(-1) ?? DEFAULT_PERIOD).validTo,
    periods,
    firstSeenAt: '2026-10-20T08:00:00+02:00',
    active: true,
    ...overrides,
  };
}

export type FakeNotices = Schema<'NoticesResponse'>;

export function addNoticeRoutes(api: FakeApi): FakeNotices {
  const data: FakeNotices = {
    notices: [],
    trafficStatus: 'normal',
    checkedAt: new Date().toISOString(),
  };
  api.handle('get', '/notices', () => data);
  return data;
}
