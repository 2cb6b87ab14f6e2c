import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroScrollView, PageHeader, Surface, Text } from '../../components/ui';
import { SPACING } from '../../theme';
import { OfflineReason } from './OfflineReason';

interface AuthPageProps {
  title: string;
  message: string;
  /** The form, shown in a card. */
  children: ReactNode;
  footer?: ReactNode;
}

/** The frame of every sign-in step. */
export function AuthPage({ title, message, children, footer }: AuthPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <HeroScrollView keyboardShouldPersistTaps="handled">
      <PageHeader variant="hero" onBack={navigation.goBack}>
        <Text variant="display" role="heading" color="headerText">
          {title}
        </Text>
        <Text color="headerMutedText" style={styles.message}>
          {message}
        </Text>
      </PageHeader>
      <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <OfflineReason message={t('auth.offline')} />
        <Surface style={styles.card}>{children}</Surface>
        {footer}
      </View>
    </HeroScrollView>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gutter },
  card: { gap: SPACING.lg },
});
