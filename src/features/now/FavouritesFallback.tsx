import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  LoadingPlaceholder,
  PlaceholderBar,
  SectionHeader,
  Surface,
} from '../../components/ui';
import type { ViewState } from '../../domain/viewState';
import { SPACING } from '../../theme';
import { CardNote } from './CardNote';
import { DepartureCellPlaceholder } from './DepartureCell';
import { NoFavouritesCard } from './NoFavouritesCard';

interface FavouritesFallbackProps {
  state: ViewState<unknown>;
  onRetry: () => void;
}

/** Stands in for the favourites when there are none to show. */
export function FavouritesFallback({ state, onRetry }: FavouritesFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (state.kind === 'ready') return <NoFavouritesCard />;
  return (
    <>
      <SectionHeader title={t('now.routes')} />
      {state.kind === 'loading' ? (
        <LoadingPlaceholder cardCount={1}>
          <PlaceholderBar width="70%" />
          <DepartureCellPlaceholder />
        </LoadingPlaceholder>
      ) : (
        <Surface style={styles.failure}>
          {state.kind === 'offline' ? (
            <CardNote icon="cloud-offline-outline" message={t('now.favouritesOffline')} />
          ) : (
            <CardNote icon="alert-circle-outline" message={t('now.favouritesError')} />
          )}
          <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
        </Surface>
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { gap: SPACING.md } });
