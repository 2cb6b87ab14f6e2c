import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { EmptyView, layout, Page, PageHeader } from '../components/ui';
import { PostReportSheet } from '../features/reports/PostReportSheet';
import { getConfirmationView } from '../features/rides/getConfirmationView';
import { RideConfirmActions } from '../features/rides/RideConfirmActions';
import { RideTrainCard } from '../features/rides/RideTrainCard';
import { useActiveRide } from '../hooks/rides/useActiveRide';
import { useRideConfirmation } from '../hooks/rides/useRideConfirmation';
import { useTrainQuery } from '../hooks/trains/useTrainQuery';
import type { RootStackParams, TrainDetailTab } from '../lib/routeParams';

export function RideConfirmScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'RideConfirm'>): ReactElement {
  // Deactivation is refused when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { tripId } = route.params;
  const { t } = useTranslation();
  const { data: train } = useTrainQuery({ tripId });
  const { state, retry } = useRideConfirmation(tripId);
  const ride = useActiveRide();
  const [isPosting, setIsPosting] = useState(false);
  const { action, ...view } = getConfirmationView(state, train?.nextStationName, t);

  useEffect(() => AccessibilityInfo.announceForAccessibility(view.title), [view.title]);

  function showTrain(tab: TrainDetailTab): void {
    setIsPosting(false);
    navigation.popTo('TrainDetail', { tripId, tab }, { merge: true });
  }

  return (
    <Page>
      <PageHeader title={t('rides.confirmTitle')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={layout.content}>
        {train && <RideTrainCard train={train} />}
        <View style={styles.status}>
          <EmptyView {...view} />
        </View>
      </ScrollView>
      <RideConfirmActions
        action={action}
        onRetry={retry}
        onPost={() => setIsPosting(true)}
        onShowTrain={() => showTrain('stops')}
      />
      {isPosting && ride && (
        <PostReportSheet
          ride={ride}
          onPosted={() => showTrain('reports')}
          onClose={() => setIsPosting(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, justifyContent: 'center' } });
