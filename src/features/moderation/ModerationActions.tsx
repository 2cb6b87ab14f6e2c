import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, ConfirmDialog, TextButton, useToast } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import {
  type FlaggedReport,
  type ModerationAction,
  useModerationMutation,
} from '../../hooks/moderation/useFlaggedReports';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { playConfirmationHaptic } from '../../services/haptics';
import { SPACING } from '../../theme';

export function ModerationActions({ report }: { report: FlaggedReport }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, variables, error } = useModerationMutation(
    report.id,
    (action) => {
      setIsConfirming(false);
      playConfirmationHaptic();
      showToast({ message: t(`moderation.done.${action}`) });
    },
  );
  const errorMessage = error ? getErrorMessage(error, t) : undefined;
  const isDisabled = !isOnline || isPending;
  const { authorName, authorSuspendedUntil, hidden, reviewed } = report;

  function renderButton(
    action: Exclude<ModerationAction, 'suspend-author'>,
    label: string,
  ): ReactElement {
    return (
      <Button
        variant={action === 'hide' ? 'danger' : 'secondary'}
        label={label}
        isLoading={isPending && variables === action}
        isDisabled={isDisabled}
        onPress={() => mutate(action)}
        style={styles.button}
      />
    );
  }

  function openConfirmation(): void {
    reset();
    setIsConfirming(true);
  }

  return (
    <View style={styles.actions}>
      {errorMessage !== undefined && !isConfirming && (
        <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
      )}
      <View style={styles.buttons}>
        {renderButton('restore', t(hidden ? 'moderation.restore' : 'moderation.dismissFlags'))}
        {!reviewed && renderButton('hide', t(hidden ? 'moderation.keepHidden' : 'moderation.hide'))}
      </View>
      {authorName !== null && authorSuspendedUntil === null && (
        <View style={styles.suspendButton}>
          <TextButton
            icon="ban-outline"
            color="danger"
            label={t('moderation.suspend')}
            isDisabled={isDisabled}
            onPress={openConfirmation}
          />
        </View>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('moderation.suspendTitle')}
          message={t('moderation.suspendMessage', {
            name: authorName ?? t('reports.formerPassenger'),
          })}
          confirmLabel={t('moderation.suspendConfirm')}
          // Offline, the refetch after the action is paused, and the dialog must stay closable.
          isLoading={isPending && isOnline}
          error={errorMessage}
          onConfirm={() => mutate('suspend-author')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
  suspendButton: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
