import type { Schema } from '../lib/apiTypes';
import { getNoticePhase, isNoticeCheckStale } from './notices';

export type TrafficDetail =
  | { kind: 'unread' | 'noDisruptions' | 'routesUnaffected' }
  | { kind: 'stale'; checkedAt: string }
  | { kind: 'worksOnRoutes' | 'disruptionOnRoutes' | 'disruptions'; count: number };

export interface TrafficSummary {
  status: Schema<'TrafficStatus'> | 'unknown';
  detail: TrafficDetail;
}

/** The notices that affect one saved route, or null while its timetable is not loaded. */
export type RouteNoticeIds = readonly string[] | null;

function getCurrentDetail(
  { notices, trafficStatus }: Schema<'NoticesResponse'>,
  routes: readonly RouteNoticeIds[],
): TrafficDetail {
  const affectedRoutes = routes.filter((noticeIds) => noticeIds?.length);
  if (affectedRoutes.length > 0) {
    const affectingIds = affectedRoutes.flat();
    const isSevere = notices.some(
      ({ id, severity }) => severity === 'severe' && affectingIds.includes(id),
    );
    return {
      kind: isSevere ? 'disruptionOnRoutes' : 'worksOnRoutes',
      count: affectedRoutes.length,
    };
  }
  if (trafficStatus === 'normal') return { kind: 'noDisruptions' };
  if (routes.length > 0 && !routes.includes(null)) return { kind: 'routesUnaffected' };
  const disruptions = notices.filter(({ active, severity }) => active && severity !== 'info');
  return { kind: 'disruptions', count: disruptions.length };
}

/** A normal status only means that no notice is known, so it needs recently read notices. */
export function getTrafficSummary(
  response: Schema<'NoticesResponse'>,
  routes: readonly RouteNoticeIds[],
  now: number,
): TrafficSummary {
  const { trafficStatus, checkedAt } = response;
  if (checkedAt === null) return { status: 'unknown', detail: { kind: 'unread' } };
  if (isNoticeCheckStale(checkedAt, now)) {
    // The notice that set a cached status may have ended since.
    const isInForce = response.notices.some(
      (notice) => notice.severity === trafficStatus && getNoticePhase(notice, now) === 'active',
    );
    const status = isInForce ? trafficStatus : 'unknown';
    return { status, detail: { kind: 'stale', checkedAt } };
  }
  return { status: trafficStatus, detail: getCurrentDetail(response, routes) };
}
