import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, ListGroup, ListItem, SectionHeader, Surface, Text } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store';
import { clearRecentSearches, type SearchRoute } from '../../store/searchSlice';
import { SPACING } from '../../theme';

export function RecentSearches({
  onSelect,
}: {
  onSelect: (route: SearchRoute) => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const routes = useAppSelector((state) => state.search.recentSearches);

  if (routes.length === 0) {
    return (
      <Surface style={styles.intro}>
        <IconTile icon="train-outline" />
        <Text variant="heading">{t('timetable.introTitle')}</Text>
        <Text variant="label" color="secondaryText">
          {t('timetable.introMessage')}
        </Text>
      </Surface>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('timetable.recent')}
        action={{ label: t('common.clear'), onPress: () => dispatch(clearRecentSearches()) }}
      />
      <ListGroup>
        {routes.map((route) => (
          <ListItem
            key={`${route.from.id}/${route.to.id}`}
            icon="time-outline"
            title={route.to.name}
            subtitle={t('timetable.fromStation', { station: route.from.name })}
            hasChevron
            onPress={() => onSelect(route)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ intro: { marginTop: SPACING.gutter, gap: SPACING.sm } });
