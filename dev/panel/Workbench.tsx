import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../../src/components/ui';
import { createThemedStyles, SPACING } from '../../src/theme';
import { useAppFonts } from '../../src/theme/useAppFonts';
import { AccountsSection } from './AccountsSection';
import { AlertSection } from './AlertSection';
import { ConnectivitySection } from './ConnectivitySection';
import { LocationSection } from './LocationSection';
import { RideSection } from './RideSection';
import { TrafficSection } from './TrafficSection';

const MIN_WORKBENCH_WIDTH = 800;
const PHONE_STYLE = {
  width: 390,
  height: 'min(844px, calc(100vh - 48px))',
  border: '8px solid #000',
  borderRadius: 32,
};

const queryClient = new QueryClient();

/** A wide window shows the workbench. A narrow one, such as its phone frame, shows the app. */
export function hasSpaceForWorkbench(): boolean {
  return window.innerWidth >= MIN_WORKBENCH_WIDTH;
}

/** The app in a phone-sized frame, with the dev panel beside it. */
export function Workbench(): ReactElement {
  const styles = useStyles();
  useAppFonts();
  return (
    <QueryClientProvider client={queryClient}>
      <View style={styles.workbench}>
        <iframe title="Peron" src={window.location.href} style={PHONE_STYLE} />
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          <Text variant="title">Dev panel</Text>
          <ConnectivitySection />
          <TrafficSection />
          <LocationSection />
          <RideSection />
          <AlertSection />
          <AccountsSection />
        </ScrollView>
      </View>
    </QueryClientProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  workbench: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    backgroundColor: colors.inputBackground,
  },
  panel: { maxWidth: 360, maxHeight: '100%' },
  panelContent: { paddingVertical: SPACING.xl },
}));
