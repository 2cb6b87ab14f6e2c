import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useProvidersQuery } from '../../hooks/auth/useProvidersQuery';
import { createThemedStyles, SPACING } from '../../theme';
import { getAuthErrorMessage } from './getAuthErrorMessage';

interface ProviderButtonsProps {
  /** Runs after a sign-in to an account that has no display name yet. */
  onDisplayNameRequired?: () => void;
}

/** The alternatives to an email account, if the server has configured any. */
export function ProviderButtons({
  onDisplayNameRequired,
}: ProviderButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data: providers = [] } = useProvidersQuery();
  const { signInWithProvider } = useAuthActions();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: signInWithProvider,
    onSuccess(user) {
      if (user?.displayName === null) onDisplayNameRequired?.();
    },
  });

  if (providers.length === 0) return null;
  return (
    <View style={styles.buttons}>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Text variant="label" color="secondaryText">
          {t('auth.or')}
        </Text>
        <View style={styles.line} />
      </View>
      {error && (
        <Banner tone="danger" icon="alert-circle-outline" message={getAuthErrorMessage(error, t)} />
      )}
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          icon={`logo-${provider}`}
          label={t(`auth.continueWith.${provider}`)}
          isLoading={isPending && variables === provider}
          isDisabled={!isOnline || isPending}
          onPress={() => mutate(provider)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { gap: SPACING.sm, marginTop: -SPACING.xs },
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
