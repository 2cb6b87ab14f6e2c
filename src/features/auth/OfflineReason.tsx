import type { ReactElement } from 'react';

import { Banner } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';

/** Says, while offline, why the controls beside it are disabled. */
export function OfflineReason({ message }: { message: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
}
