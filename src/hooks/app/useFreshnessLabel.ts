import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../domain/dateLabels';
import { isDeviceOnCroatianTime } from '../../domain/time';
import { useNow } from './useNow';

/**
 * Returns "Updated 16:07", with "Croatian time" added when the device's clock differs. Without
 * `updatedAt`, it returns that addition alone, or an empty string.
 */
export function useFreshnessLabel(updatedAt?: number): string {
  const { t } = useTranslation();
  const now = useNow();
  const parts = [
    updatedAt && t('common.updated', { time: formatDateTime(updatedAt, now) }),
    !isDeviceOnCroatianTime(now) && t('common.croatianTime'),
  ];
  return parts.filter(Boolean).join(' · ');
}
