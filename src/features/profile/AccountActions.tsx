import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListGroup, ListItem, Text, useToast } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useDeleteAccountMutation } from '../../hooks/auth/useProfile';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useAppSelector } from '../../store';
import { selectFavouriteEdits } from '../../store/favouriteEditsSlice';

function DeleteAccountDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, isPending, error } = useDeleteAccountMutation(() =>
    showToast({ message: t('profile.deleted') }),
  );
  return (
    <ConfirmDialog
      title={t('profile.deleteTitle')}
      message={t('profile.deleteMessage')}
      confirmLabel={t('profile.deleteConfirm')}
      isLoading={isPending}
      error={error ? getErrorMessage(error, t) : undefined}
      onConfirm={() => mutate()}
      onCancel={onCancel}
    />
  );
}

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const hasQueuedEdits = useAppSelector(
    (state) => selectFavouriteEdits(state, state.session.user?.id).length > 0,
  );
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function runSignOut(): void {
    void signOut().then(() => showToast({ message: t('profile.signedOut') }));
  }

  return (
    <>
      <ListGroup>
        <ListItem
          icon="log-out-outline"
          title={t('profile.signOut')}
          // Sign-out discards the queued edits, and offline the user cannot sign in again.
          onPress={isOnline && !hasQueuedEdits ? runSignOut : () => setOpenDialog('signOut')}
        />
        <ListItem
          icon="trash-outline"
          tone="danger"
          title={t('profile.delete')}
          titleContent={
            <Text weight="medium" color="danger">
              {t('profile.delete')}
            </Text>
          }
          onPress={() => setOpenDialog('delete')}
        />
      </ListGroup>
      {openDialog === 'signOut' && (
        <ConfirmDialog
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('profile.signOutConfirm')}
          onConfirm={runSignOut}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'delete' && <DeleteAccountDialog onCancel={closeDialog} />}
    </>
  );
}
