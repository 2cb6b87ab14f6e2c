import type { TFunction } from 'i18next';

import type { IconName } from '../../components/ui';
import { getRefusalMessage } from '../../domain/refusalMessage';
import type { RideConfirmationState } from '../../hooks/rides/useRideConfirmation';
import { type ErrorCode, getErrorCode } from '../../lib/apiError';
import type { Tone } from '../../theme';

export type ConfirmationAction =
  'wait' | 'post' | 'retry' | 'allowLocation' | 'openSettings' | 'signIn' | 'goBack';

interface Appearance {
  icon: IconName;
  tone: Tone;
  action: ConfirmationAction;
}

interface ConfirmationView extends Appearance {
  title: string;
  message: string;
}

const STATE_APPEARANCES = {
  locating: { icon: 'navigate', tone: 'primary', action: 'wait' },
  confirmed: { icon: 'checkmark', tone: 'success', action: 'post' },
  ended: { icon: 'flag-outline', tone: 'neutral', action: 'goBack' },
  denied: { icon: 'location-outline', tone: 'warning', action: 'allowLocation' },
  blocked: { icon: 'location-outline', tone: 'warning', action: 'openSettings' },
  approximate: { icon: 'locate-outline', tone: 'warning', action: 'openSettings' },
  noPosition: { icon: 'compass-outline', tone: 'warning', action: 'retry' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning', action: 'retry' },
  signedOut: { icon: 'person-outline', tone: 'primary', action: 'signIn' },
} as const satisfies Record<string, Appearance>;

const REFUSAL_APPEARANCES = {
  ride_too_far: { icon: 'navigate', tone: 'warning', action: 'retry' },
  train_not_departed: { icon: 'time-outline', tone: 'primary', action: 'retry' },
  train_finished: { icon: 'flag-outline', tone: 'neutral', action: 'goBack' },
  train_cancelled: { icon: 'close-circle-outline', tone: 'danger', action: 'goBack' },
  train_not_found: { icon: 'train-outline', tone: 'neutral', action: 'goBack' },
  ride_expired: { icon: 'hourglass-outline', tone: 'neutral', action: 'goBack' },
  user_suspended: { icon: 'ban-outline', tone: 'danger', action: 'goBack' },
} as const satisfies Partial<Record<ErrorCode, Appearance>>;

function isRefusal(code: ErrorCode): code is keyof typeof REFUSAL_APPEARANCES {
  return code in REFUSAL_APPEARANCES;
}

/** `nextStationName` is where a passenger who was too far away can try again. */
export function getConfirmationView(
  state: RideConfirmationState,
  nextStationName: string | null | undefined,
  t: TFunction,
): ConfirmationView {
  if (state.kind !== 'failed') {
    return {
      ...STATE_APPEARANCES[state.kind],
      title: t(`rides.states.${state.kind}.title`),
      message: t(`rides.states.${state.kind}.message`),
    };
  }

  const code = getErrorCode(state.error);
  const message = getRefusalMessage(state.error, t);
  if (!isRefusal(code)) {
    const title = t('rides.failedTitle');
    return { icon: 'alert-circle-outline', tone: 'danger', action: 'retry', title, message };
  }
  const hasRetryHint = code === 'ride_too_far' && nextStationName;
  return {
    ...REFUSAL_APPEARANCES[code],
    title: t(`rides.refusalTitles.${code}`),
    message: hasRetryHint
      ? `${message} ${t('rides.retryNear', { station: nextStationName })}`
      : message,
  };
}
