import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';
import { Page } from './Page';

const MAX_OVERSCROLL_DISTANCE = 1000;

/** A page whose navy header scrolls with it. The status bar and an overscroll stay navy. */
export function HeroScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Page>
      <ScrollView {...props}>
        <View style={[styles.backdrop, styles.overscroll]} />
        {children}
      </ScrollView>
      <View style={[styles.backdrop, { top: 0, height: insets.top }]} />
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.headerBackground },
  overscroll: { top: -MAX_OVERSCROLL_DISTANCE, height: MAX_OVERSCROLL_DISTANCE },
}));
