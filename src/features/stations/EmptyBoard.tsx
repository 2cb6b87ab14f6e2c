import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, ErrorView } from '../../components/ui';
import type { BoardDirection } from '../../domain/board';
import { HOUR_MS } from '../../domain/time';
import { getViewState } from '../../domain/viewState';
import type { BoardQuery } from '../../hooks/stations/useBoardQuery';
import { BoardRowPlaceholder } from './BoardRow';

/** An older board covers too little of the next 24 hours to show that no train runs. */
const MAX_EMPTY_BOARD_AGE_MS = HOUR_MS;

interface EmptyBoardProps {
  query: BoardQuery;
  direction: BoardDirection;
  now: number;
  onRetry: () => void;
  onSearchTimetable: () => void;
}

/** Explains why a board has no rows. */
export function EmptyBoard({
  query,
  direction,
  now,
  onRetry,
  onSearchTimetable,
}: EmptyBoardProps): ReactElement {
  const { t } = useTranslation();
  const isOutdated = query.data !== undefined && now - query.dataUpdatedAt > MAX_EMPTY_BOARD_AGE_MS;
  const state = getViewState(isOutdated ? { ...query, data: undefined } : query);

  if (state.kind === 'loading') return <BoardRowPlaceholder />;
  if (state.kind === 'ready') {
    return (
      <EmptyView
        icon="moon-outline"
        title={t(`stations.emptyBoardTitle.${direction}`)}
        message={t('stations.emptyBoardMessage')}
      >
        <Button label={t('stations.searchTimetable')} onPress={onSearchTimetable} />
      </EmptyView>
    );
  }
  const offlineMessage = isOutdated ? t('stations.outdatedBoardMessage') : undefined;
  return <ErrorView state={state} onRetry={onRetry} offlineMessage={offlineMessage} />;
}
