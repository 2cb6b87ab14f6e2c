import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { TrainDirection } from '../../components/train/TrainDirection';
import { Button, Text } from '../../components/ui';
import { formatDateTime } from '../../domain/dateLabels';
import {
  formatSpokenTrain,
  formatTrainState,
  getTrainDelay,
  type Train,
} from '../../domain/trains';
import { useFreshnessLabel } from '../../hooks/app/useFreshnessLabel';
import { createThemedStyles, MAP_CONTROL_SHADOW, RADIUS, SPACING } from '../../theme';

function formatPositionSource({ positionAt }: Train, now: number, t: TFunction): string {
  return positionAt === null
    ? t('map.scheduledPosition')
    : t('map.livePosition', { time: formatDateTime(positionAt, now) });
}

interface TrainSheetProps {
  train: Train;
  now: number;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** The card of the selected marker. */
export function TrainSheet({ train, now, onClose, onHeightChange }: TrainSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const delay = getTrainDelay(train, now);
  const stateLabel = formatTrainState(train, delay, t);
  const positionLabel = [formatPositionSource(train, now, t), useFreshnessLabel()]
    .filter(Boolean)
    .join(' · ');

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <BottomSheet
      enablePanDownToClose
      enableOverDrag={false}
      onClose={onClose}
      // The library's own container, background and handle are announced as sliders, in English.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
    >
      <BottomSheetView
        testID="train-sheet"
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        <View style={styles.handle} />
        <View
          accessible
          role="group"
          aria-live="polite"
          accessibilityLabel={[formatSpokenTrain(train, delay, t), stateLabel, positionLabel].join(
            ', ',
          )}
        >
          <TrainDirection train={train} delay={delay} variant="heading" />
          <Text style={styles.state}>{stateLabel}</Text>
          <Text variant="label" color="secondaryText">
            {positionLabel}
          </Text>
        </View>
        <Button
          label={t('map.viewTrain')}
          onPress={() => navigation.navigate('TrainDetail', { tripId: train.tripId })}
        />
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    boxShadow: MAP_CONTROL_SHADOW,
  },
  content: {
    gap: SPACING.md,
    paddingTop: 10,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  state: { marginTop: SPACING.sm },
}));
