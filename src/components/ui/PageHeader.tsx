import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PageHeaderProps {
  /** `hero` is the navy header with rounded lower corners. */
  variant?: 'plain' | 'hero';
  /** A string is the screen's heading; an element takes its position. */
  title?: string | ReactElement;
  onBack?: () => void;
  actions?: ReactNode;
  /** Content below the title row. */
  children?: ReactNode;
}

export function PageHeader({
  variant = 'plain',
  title,
  onBack,
  actions,
  children,
}: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isHero = variant === 'hero';

  return (
    <View style={[styles.header, isHero && styles.hero, { paddingTop: insets.top + SPACING.sm }]}>
      {isFocused && <StatusBar style={isHero ? 'light' : 'auto'} />}
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            variant={isHero ? 'header' : 'neutral'}
            accessibilityLabel={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={onBack ? 'title' : 'display'}
              color={isHero ? 'headerText' : 'text'}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  hero: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.headerBackground,
  },
  titleRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  title: { flex: 1 },
}));
