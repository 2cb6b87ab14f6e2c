import { createToastHook } from '@gluestack-ui/toast';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';
import { runAfterDialogsClose } from './dialogVisibility';
import { Text } from './Text';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;
/** Keeps a toast above the tab bar and a screen's action bar. */
const BOTTOM_OFFSET = 104;

interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Runs when the toast's duration has elapsed, even if it closed earlier. */
  onTimeout?: () => void;
}

function Toast({ message, action }: ToastOptions): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View role="status" style={[styles.toast, { width: width - 2 * SPACING.gutter }]}>
      <Text variant="label" weight="medium" color="headerText" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color="headerWarning" />}
    </View>
  );
}

function ToastTransition({ children }: { children: ReactNode }): ReactElement {
  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={useStyles().transition}>
      {children}
    </Animated.View>
  );
}

function ToastPresence({ children }: { children: ReactNode }): ReactNode {
  return children;
}

const useToastQueue = createToastHook(ToastTransition, ToastPresence);

/**
 * Returns the function that shows a toast. A new toast replaces the current one, and waits while a
 * dialog is open.
 */
export function useToast(): (options: ToastOptions) => void {
  const { show, close, closeAll } = useToastQueue();
  return useCallback(
    ({ message, action, onTimeout }) =>
      runAfterDialogsClose(() => {
        const duration = action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
        closeAll();
        AccessibilityInfo.announceForAccessibility(message);
        show({
          duration,
          render: ({ id }) => {
            const runAction = (): void => {
              close(id);
              action?.onPress();
            };
            return <Toast message={message} action={action && { ...action, onPress: runAction }} />;
          },
        });
        if (onTimeout) setTimeout(onTimeout, duration);
      }),
    [show, close, closeAll],
  );
}

const useStyles = createThemedStyles((colors) => ({
  transition: { marginBottom: BOTTOM_OFFSET },
  toast: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.toastBackground,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
