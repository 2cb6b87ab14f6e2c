import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyView,
  ErrorView,
  layout,
  LoadingPlaceholder,
  Page,
  PageHeader,
  PlaceholderBar,
} from '../../components/ui';
import type { ViewState } from '../../domain/viewState';
import { isClientError } from '../../lib/apiError';
import { SIZES, SPACING } from '../../theme';

const PLACEHOLDER_NAME_WIDTHS = ['60%', '40%', '50%', '35%', '55%', '45%'] as const;

interface TrainFallbackProps {
  state: Exclude<ViewState<never>, { kind: 'ready' }>;
  onBack: () => void;
  onRetry: () => void;
}

/** Train Detail while it has no train: loading, unknown, offline or failed. */
export function TrainFallback({ state, onBack, onRetry }: TrainFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isLoading = state.kind === 'loading';

  function renderContent(): ReactElement {
    if (state.kind === 'loading') {
      return (
        <LoadingPlaceholder cardCount={1}>
          {PLACEHOLDER_NAME_WIDTHS.map((width) => (
            <View key={width} style={styles.placeholderRow}>
              <PlaceholderBar width={48} />
              <PlaceholderBar width={14} height={14} />
              <PlaceholderBar width={width} />
            </View>
          ))}
        </LoadingPlaceholder>
      );
    }
    // A link can carry a tripId that is unknown (404) or malformed (422).
    if (state.kind === 'error' && isClientError(state.error)) {
      return (
        <EmptyView
          icon="train-outline"
          title={t('trains.notFoundTitle')}
          message={t('trains.notFoundMessage')}
        >
          <Button label={t('trains.goBack')} onPress={onBack} />
        </EmptyView>
      );
    }
    return <ErrorView state={state} onRetry={onRetry} />;
  }

  return (
    <Page>
      <PageHeader variant="hero" title={t('trains.fallbackTitle')} onBack={onBack}>
        {isLoading && (
          <View style={styles.headerPlaceholder}>
            <PlaceholderBar color="headerControl" width="35%" />
            <PlaceholderBar color="headerControl" width="60%" height={32} />
            <PlaceholderBar color="headerControl" width="100%" height={8} />
            <PlaceholderBar color="headerControl" width="25%" />
          </View>
        )}
      </PageHeader>
      <ScrollView contentContainerStyle={[layout.content, styles.content]}>
        {isLoading && <PlaceholderBar width="100%" height={SIZES.touchTarget} />}
        {renderContent()}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  headerPlaceholder: { gap: SPACING.md, marginTop: SPACING.xs },
  content: { gap: SPACING.md, paddingTop: SPACING.md },
  placeholderRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
