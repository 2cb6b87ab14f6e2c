import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '../../components/ui';
import type { ErrorCode } from '../../lib/apiError';

const SEARCH_ERROR_CODES = [
  'same_station',
  'date_out_of_range',
  'station_not_found',
  'timetable_not_published',
] as const;

type SearchErrorCode = (typeof SEARCH_ERROR_CODES)[number];

/** Returns true for an error that a different search fixes, and a retry does not. */
export function isSearchErrorCode(code: ErrorCode): code is SearchErrorCode {
  return SEARCH_ERROR_CODES.some((candidate) => candidate === code);
}

interface SearchErrorViewProps {
  code: SearchErrorCode;
  isToday: boolean;
  onSelectToday: () => void;
  onChangeStations: () => void;
  /** For a timetable that is not published even for today, which no other search fixes. */
  onRetry?: () => void;
}

export function SearchErrorView({
  code,
  isToday,
  onSelectToday,
  onChangeStations,
  onRetry,
}: SearchErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const isDateError = code === 'date_out_of_range' || code === 'timetable_not_published';
  return (
    <EmptyView
      icon={isDateError ? 'calendar-outline' : 'business-outline'}
      title={t(
        code === 'timetable_not_published'
          ? 'timetable.notPublishedTitle'
          : 'timetable.invalidTitle',
      )}
      message={t(`errors.${code}`)}
    >
      {!isDateError && <Button label={t('timetable.changeStations')} onPress={onChangeStations} />}
      {isDateError && !isToday && (
        <Button label={t('timetable.showToday')} onPress={onSelectToday} />
      )}
      {isDateError && isToday && onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
    </EmptyView>
  );
}
