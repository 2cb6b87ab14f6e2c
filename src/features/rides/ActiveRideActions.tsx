import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar, ActionBarNote, Button, useToast } from '../../components/ui';
import type { Ride } from '../../domain/rides';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useEndRideMutation } from '../../hooks/rides/useActiveRide';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { SPACING, useIsCompactLayout } from '../../theme';
import { PostReportSheet } from '../reports/PostReportSheet';

interface ActiveRideActionsProps {
  ride: Ride;
  onReportPosted: () => void;
}

export function ActiveRideActions({ ride, onReportPosted }: ActiveRideActionsProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();
  const endRide = useEndRideMutation();
  const [isPosting, setIsPosting] = useState(false);

  // Not the callbacks of `mutate`, which are skipped because success unmounts this component.
  function handleEndRide(): void {
    endRide.mutateAsync().then(
      () => showToast({ message: t('rides.ended') }),
      (error) => showToast({ message: getErrorMessage(error, t) }),
    );
  }

  function handlePosted(): void {
    setIsPosting(false);
    onReportPosted();
  }

  return (
    <ActionBar>
      {isOnline ? (
        <ActionBarNote icon="checkmark-circle" color="success" message={t('rides.active')} />
      ) : (
        <ActionBarNote icon="cloud-offline-outline" message={t('rides.activeOfflineNote')} />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('rides.end')}
          isLoading={endRide.isPending}
          isDisabled={!isOnline}
          onPress={handleEndRide}
          style={styles.endButton}
        />
        <Button
          icon={isCompact ? undefined : 'chatbubble-ellipses'}
          label={t('reports.post')}
          isDisabled={!isOnline}
          onPress={() => setIsPosting(true)}
          style={styles.postButton}
        />
      </View>
      {isPosting && (
        <PostReportSheet ride={ride} onPosted={handlePosted} onClose={() => setIsPosting(false)} />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  endButton: { flexShrink: 1, minWidth: '33%', maxWidth: '50%', paddingHorizontal: SPACING.md },
  postButton: { flex: 1, paddingHorizontal: SPACING.md },
});
