import type { TFunction } from 'i18next';
import * as v from 'valibot';

import type { Schema } from '../lib/apiTypes';

export type Alert = Schema<'AlertMessage'>['alert'];

/** What a tap on an alert opens. It travels in the notification, so it is validated on return. */
export const alertTargetSchema = v.union([
  v.object({ tripId: v.string() }),
  v.object({ noticeId: v.string() }),
]);

type AlertTarget = v.InferOutput<typeof alertTargetSchema>;

export function getAlertTarget(alert: Alert): AlertTarget {
  return alert.kind === 'notice' ? { noticeId: alert.noticeId } : { tripId: alert.tripId };
}

export function formatAlert(alert: Alert, t: TFunction): { title: string; body: string } {
  if (alert.kind === 'notice') {
    const route = { from: alert.fromStationName, to: alert.toStationName };
    return { title: t('alerts.notice', route), body: alert.noticeTitle };
  }
  const number = alert.trainNumber;
  return {
    title:
      alert.kind === 'delay'
        ? t('alerts.delay', { number, count: alert.delayMin })
        : t('alerts.cancellation', { number }),
    body: t('alerts.route', { from: alert.originName, to: alert.destinationName }),
  };
}
