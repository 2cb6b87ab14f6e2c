import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../theme';

export const layout = StyleSheet.create({
  /** The `contentContainerStyle` of a screen's scroll view or list. */
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  fill: { flex: 1 },
});

/** The `maintainVisibleContentPosition` that lets a top row leave without moving the visible ones. */
export const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: SIZES.touchTarget };
