import type { TFunction } from 'i18next';
import * as d from 'decoders';

import type { Schema } from '../lib/apiTypes';

export type Alert = Schema<'AlertMessage'>['alert'];

/** What a tap on an alert opens. It travels in the notification, so it is validated on return. */
export const alertTargetSchema = d.either(
  d.object({ tripId: d.string }),
  d.object({ noticeId: d.string }),
);

type AlertTarget = d.DecoderType<typeof alertTargetSchema>;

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
