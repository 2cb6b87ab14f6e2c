import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionBanner, Page, PageHeader, SearchField, Text } from '../components/ui';
import { TrainList } from '../features/trains/TrainList';
import { useConnectionStatus } from '../hooks/app/useConnectionStatus';
import { useFreshnessLabel } from '../hooks/app/useFreshnessLabel';
import { useNow } from '../hooks/app/useNow';
import { useRunningTrainsQuery } from '../hooks/trains/useTrainsQuery';
import { SPACING } from '../theme';

export function TrainsScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useRunningTrainsQuery(useNow());
  const connection = useConnectionStatus(query, query.isLiveDataAvailable);
  const freshnessLabel = useFreshnessLabel(query.dataUpdatedAt);
  const subtitle = query.data
    ? `${t('trains.runningCount', { count: query.data.length })} · ${freshnessLabel}`
    : t('trains.subtitle');

  return (
    <Page>
      <PageHeader title={t('common.tabs.trains')}>
        <Text variant="label" color="secondaryText" style={styles.subtitle}>
          {subtitle}
        </Text>
        <SearchField
          label={t('trains.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {query.data && <ConnectionBanner {...connection} />}
      </PageHeader>
      <TrainList searchText={searchText} onClearSearch={() => setSearchText('')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -SPACING.md, marginBottom: SPACING.xs },
});
