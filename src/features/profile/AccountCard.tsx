import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Dialog, Icon, Surface } from '../../components/ui';
import { formatDateTime } from '../../domain/dateLabels';
import { toTimestamp } from '../../domain/time';
import { useNow } from '../../hooks/app/useNow';
import type { User } from '../../store/sessionSlice';
import { DisplayNameForm } from '../auth/DisplayNameForm';
import { OfflineReason } from '../auth/OfflineReason';
import { Identity } from './Identity';

export function AccountCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const closeDialog = (): void => setIsEditing(false);
  const { displayName, authProvider, suspendedUntil } = user;
  const subtitle =
    authProvider === 'email' ? (user.email ?? '') : t(`profile.signedInWith.${authProvider}`);

  return (
    <>
      <Surface
        accessibilityLabel={[displayName, subtitle, t('profile.editName')]
          .filter(Boolean)
          .join(', ')}
        onPress={() => setIsEditing(true)}
      >
        <Identity
          displayName={displayName}
          fallbackTitle={t('profile.noName')}
          subtitle={subtitle}
          isSubtitleSingleLine={authProvider === 'email'}
          trailing={<Icon name="create-outline" size={22} color="secondaryText" />}
        />
      </Surface>
      {suspendedUntil !== null && toTimestamp(suspendedUntil) > now && (
        <Banner
          tone="danger"
          icon="ban-outline"
          message={t('profile.suspended', { date: formatDateTime(suspendedUntil, now) })}
        />
      )}
      {isEditing && (
        <Dialog title={t('profile.editName')} onClose={closeDialog}>
          <OfflineReason message={t('profile.offline')} />
          <DisplayNameForm onSaved={closeDialog} />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
