import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionBanner, Page, PageHeader, SearchField, Text } from '../../components/ui';
import { useConnectionStatus } from '../../hooks/app/useConnectionStatus';
import { useStationMatches } from '../../hooks/stations/useStationMatches';
import { useStationsQuery } from '../../hooks/stations/useStationsQuery';
import type { Schema } from '../../lib/apiTypes';
import { SPACING } from '../../theme';
import { StationList } from './StationList';

interface StationSearchProps {
  /** A `picker` opens with the keyboard. The rows of a `browser` lead to another screen. */
  variant: 'picker' | 'browser';
  title: string;
  subtitle?: string;
  onSelect: (station: Schema<'Station'>) => void;
  onBack?: () => void;
}

/** A page that finds a station. Submitting the search selects the best match. */
export function StationSearch({
  variant,
  title,
  subtitle,
  onSelect,
  onBack,
}: StationSearchProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [bestMatch] = useStationMatches(searchText);
  const query = useStationsQuery();
  const connection = useConnectionStatus(query);

  return (
    <Page>
      <PageHeader title={title} onBack={onBack}>
        {subtitle !== undefined && (
          <Text variant="label" color="secondaryText" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
        <SearchField
          autoFocus={variant === 'picker'}
          label={t('stations.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={() => searchText.trim() && bestMatch && onSelect(bestMatch)}
        />
        {variant === 'browser' && query.data && <ConnectionBanner {...connection} />}
      </PageHeader>
      <StationList
        searchText={searchText}
        hasChevrons={variant === 'browser'}
        onSelect={onSelect}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -SPACING.md, marginBottom: SPACING.xs },
});
