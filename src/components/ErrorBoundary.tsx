import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyView, layout, Page } from './ui';

function CrashView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollView contentContainerStyle={[layout.content, styles.centered]}>
        <EmptyView
          tone="danger"
          icon="construct-outline"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyView>
      </ScrollView>
    </Page>
  );
}

interface ErrorBoundaryProps {
  /** Runs before the children mount again. */
  onReset: () => Promise<void>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  private readonly reset = (): void => {
    void this.props.onReset().finally(() => this.setState({ hasError: false }));
  };

  override render(): ReactNode {
    return this.state.hasError ? <CrashView onRetry={this.reset} /> : this.props.children;
  }
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
