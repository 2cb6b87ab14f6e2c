import type { Schema } from '../../src/lib/apiTypes';
import type { FakeAuth } from './authRoutes';
import type { FakeApi } from './FakeApi';

type Report = Schema<'Report'>;

export function buildReport(tripId: string, overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-ivana',
    tripId,
    type: 'crowded',
    text: 'Standing room only.',
    authorName: 'Ivana',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export interface FakeReports {
  /** The visible reports of every train, newest first. */
  items: (Report & { authorId?: string; flaggerIds?: string[] })[];
}

export function addReportRoutes(api: FakeApi, auth: FakeAuth): FakeReports {
  const data: FakeReports = { items: [] };

  api.handle('get', '/trains/{tripId}/reports', ({ params, token }) => {
    const readerId = auth.findUser(token)?.id ?? '';
    const reports = data.items
      .filter(({ tripId }) => tripId === params.tripId)
      .map(({ authorId, flaggerIds = [], ...report }) => ({
        ...report,
        isOwn: authorId === readerId,
        isFlagged: flaggerIds.includes(readerId),
      }));
    return { reports };
  });

  api.handle('post', '/trains/{tripId}/reports', ({ params, token, body }) => {
    const author = auth.requireUser(token);
    const report = buildReport(params.tripId ?? '', {
      id: `report-${data.items.length + 1}`,
      type: body.type,
      text: body.text || null,
      authorName: author.displayName,
    });
    data.items.unshift({ ...report, authorId: author.id });
    return { ...report, isOwn: true, isFlagged: false };
  });

  api.handle('post', '/reports/{id}/flags', ({ params, token }) => {
    const userId = auth.requireUser(token).id;
    const report = data.items.find(({ id }) => id === params.id);
    if (report) report.flaggerIds = [...(report.flaggerIds ?? []), userId];
  });

  auth.deletionListeners.push((user) => {
    data.items = data.items.map((report) =>
      report.authorId === user.id ? { ...report, authorId: undefined, authorName: null } : report,
    );
  });
  return data;
}
