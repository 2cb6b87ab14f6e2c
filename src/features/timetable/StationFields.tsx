import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store';
import { swapSearchStations } from '../../store/searchSlice';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

function StationField({ field }: { field: 'from' | 'to' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const station = useAppSelector((state) => state.search[field]);
  const label = t(`timetable.${field}`);
  const value = station?.name ?? t('timetable.chooseStation');
  return (
    <Touchable
      accessibilityLabel={`${label}: ${value}`}
      onPress={() => navigation.navigate('StationPicker', { field })}
      style={styles.field}
    >
      <View style={[styles.dot, field === 'to' && styles.filledDot]} />
      <View style={styles.fill}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text
          variant="heading"
          weight={station ? 'semibold' : 'regular'}
          color={station ? 'text' : 'secondaryText'}
        >
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

export function StationFields(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.card}>
      <View style={styles.fill}>
        <StationField field="from" />
        <View style={styles.divider} />
        <StationField field="to" />
      </View>
      <IconButton
        variant="tinted"
        icon="swap-vertical"
        accessibilityLabel={t('timetable.swap')}
        onPress={() => dispatch(swapSearchStations())}
      />
    </View>
  );
}

const DOT_SIZE = 14;

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerCard,
  },
  fill: { flex: 1 },
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 11 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.primaryText,
  },
  filledDot: { backgroundColor: colors.primaryText },
  divider: { height: 1, marginLeft: DOT_SIZE + SPACING.md, backgroundColor: colors.border },
}));
