import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Surface, Text } from '../../components/ui';
import { SPACING } from '../../theme';
import { RouteIllustration } from './RouteIllustration';

export function NoFavouritesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTimetable(): void {
    navigation.navigate('Tabs', {
      screen: 'Timetable',
      params: { screen: 'TimetableForm', pop: true },
    });
  }

  return (
    <Surface style={styles.card}>
      <RouteIllustration />
      <Text variant="heading" role="heading" isCentered style={styles.title}>
        {t('now.emptyTitle')}
      </Text>
      <Text variant="label" color="secondaryText" isCentered>
        {t('now.emptyMessage')}
      </Text>
      <Button
        icon="search"
        label={t('timetable.findTrains')}
        onPress={openTimetable}
        style={styles.button}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: SPACING.gutter,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.gutter,
  },
  title: { maxWidth: 200, marginTop: SPACING.sm },
  button: { alignSelf: 'stretch', marginTop: SPACING.md },
});
