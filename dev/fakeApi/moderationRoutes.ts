import type { Schema } from '../../src/lib/apiTypes';
import type { FakeAuth } from './authRoutes';
import { type FakeApi, type FakeRequest, Refusal } from './FakeApi';
import { buildReport } from './reportRoutes';

type FlaggedReport = Schema<'FlaggedReport'>;

const SUSPENSION_END = '2026-11-03T16:07:00+01:00';

export function buildFlaggedReport(overrides: Partial<FlaggedReport> = {}): FlaggedReport {
  return {
    ...buildReport('2026-10-27_702'),
    trainNumber: '702',
    flagCount: 1,
    hidden: false,
    reviewed: false,
    authorSuspendedUntil: null,
    ...overrides,
  };
}

export interface FakeModeration {
  reports: FlaggedReport[];
}

export function addModerationRoutes(api: FakeApi, auth: FakeAuth): FakeModeration {
  const data: FakeModeration = { reports: [] };

  function getReport({ params }: FakeRequest): FlaggedReport {
    const report = data.reports.find(({ id }) => id === params.reportId);
    if (!report) throw new Refusal(404, 'report_not_found');
    return report;
  }

  api.handle('get', '/moderation/reports', ({ token }) => {
    auth.requireUser(token);
    return data;
  });
  api.handle('post', '/moderation/reports/{reportId}/hide', (request) => {
    Object.assign(getReport(request), { hidden: true, reviewed: true });
  });
  api.handle('post', '/moderation/reports/{reportId}/restore', (request) => {
    data.reports.splice(data.reports.indexOf(getReport(request)), 1);
  });
  api.handle('post', '/moderation/reports/{reportId}/suspend-author', (request) => {
    getReport(request).authorSuspendedUntil = SUSPENSION_END;
    return { suspendedUntil: SUSPENSION_END };
  });
  return data;
}
