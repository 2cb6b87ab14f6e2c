import type { IconName } from '../../components/ui';
import { getNoticePhase, type Notice } from '../../domain/notices';
import type { Tone } from '../../theme';

const ICONS: Record<Notice['kind'], IconName> = {
  suspension: 'warning-outline',
  replacement_buses: 'bus-outline',
  cancellations: 'close-circle-outline',
  closure: 'remove-circle-outline',
  delays: 'construct-outline',
  other: 'information-circle-outline',
};

const SEVERITY_TONES: Record<Notice['severity'], Tone> = {
  info: 'primary',
  disrupted: 'warning',
  severe: 'danger',
};

/** The glyph shows the notice's kind, and the tone its severity until it expires. */
export function getNoticeIcon(notice: Notice, now: number): { icon: IconName; tone: Tone } {
  const isExpired = getNoticePhase(notice, now) === 'expired';
  return {
    icon: ICONS[notice.kind],
    tone: isExpired ? 'neutral' : SEVERITY_TONES[notice.severity],
  };
}
