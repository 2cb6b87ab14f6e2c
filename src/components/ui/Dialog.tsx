import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { useDialogRegistration } from './dialogVisibility';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Ignores the backdrop and Android's back button, so that a request's outcome is seen. */
  isBusy?: boolean;
  children: ReactNode;
  /** Stays in view below the scrolling content, above the keyboard too. */
  footer?: ReactNode;
}

/** A modal sheet at the bottom edge, open while it is mounted and its screen is focused. */
export function Dialog({ title, onClose, isBusy, children, footer }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };
  const scrollViewRef = useRef<ScrollView>(null);
  // A modal would cover a screen that a 401, a link or a tapped alert opens.
  const isVisible = useIsFocused();
  useDialogRegistration(isVisible);

  function requestClose(): void {
    if (!isBusy) onClose();
  }

  // A dialog's text field is at its end, which the keyboard would push out of view.
  const scrollToTextField = useCallback(() => {
    if (Keyboard.isVisible()) scrollViewRef.current?.scrollToEnd();
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToTextField);
    return () => subscription.remove();
  }, [scrollToTextField]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable
          role="button"
          accessibilityLabel={t('common.close')}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.sheet}>
          <ScrollView
            ref={scrollViewRef}
            onLayout={scrollToTextField}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            <Text variant="title" role="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xl },
}));
