import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const layout = StyleSheet.create({
  /** The `contentContainerStyle` of a screen's scroll view or list. */
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  fill: { flex: 1 },
});
