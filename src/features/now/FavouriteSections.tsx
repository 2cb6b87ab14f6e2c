import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/ui';
import { getFavouriteKey } from '../../domain/favourites';
import { getDate } from '../../domain/time';
import type { RouteDepartures } from '../../hooks/favourites/useNextDepartures';
import type { TodaysRuns } from '../../hooks/favourites/useTodaysRuns';
import { SPACING } from '../../theme';
import { FavouriteEditCard } from '../favourites/FavouriteEditCard';
import { FavouriteTrainCard } from './FavouriteTrainCard';
import { RouteCard } from './RouteCard';

interface FavouriteSectionsProps {
  routeResults: RouteDepartures[];
  trainResults: TodaysRuns[];
  now: number;
}

/** "Your routes" and "Your trains". The first one's header switches both to Edit mode. */
export function FavouriteSections({
  routeResults,
  trainResults,
  now,
}: FavouriteSectionsProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const today = getDate(now);
  const editAction = {
    label: t(isEditing ? 'common.done' : 'now.edit'),
    onPress: () => setIsEditing(!isEditing),
  };

  const routeCards = routeResults.map((result) => {
    const key = getFavouriteKey(result.route);
    if (isEditing) return <FavouriteEditCard key={key} favourite={result.route} />;
    return <RouteCard key={key} result={result} today={today} />;
  });
  const trainCards = trainResults.map((result) => {
    const key = getFavouriteKey(result.train);
    if (isEditing) return <FavouriteEditCard key={key} favourite={result.train} />;
    return <FavouriteTrainCard key={key} result={result} now={now} />;
  });
  const sections = [
    { title: t('now.routes'), cards: routeCards },
    { title: t('now.trains'), cards: trainCards },
  ].filter(({ cards }) => cards.length > 0);

  return (
    <>
      {sections.map(({ title, cards }, index) => (
        <View key={title}>
          <SectionHeader title={title} action={index === 0 ? editAction : undefined} />
          <View style={styles.cards}>{cards}</View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.sm } });
