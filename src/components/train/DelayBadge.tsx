import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Delay, formatDelay, getDelayTone } from '../../domain/delay';
import { Badge } from '../ui';

export function DelayBadge({ delay, isLarge }: { delay: Delay; isLarge?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={formatDelay(delay, t)}
      tone={getDelayTone(delay)}
      icon={delay === 'cancelled' ? 'close-circle' : undefined}
      hasDot={typeof delay === 'number' && !isLarge}
      isLarge={isLarge}
    />
  );
}
