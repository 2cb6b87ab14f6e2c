import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, Touchable, useToast } from '../../components/ui';
import { type LocateResult, useLocateUser } from '../../hooks/map/useUserPosition';
import type { Coordinates } from '../../lib/coordinates';
import { useServices } from '../../services/context';
import { createThemedStyles, MAP_CONTROL_SHADOW, RADIUS, SIZES, useTheme } from '../../theme';

export function LocateButton({
  onLocated,
}: {
  onLocated: (position: Coordinates) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const showToast = useToast();
  const { location } = useServices().adapters;
  const { mutate, isPending } = useLocateUser();

  function showResult(result: LocateResult = 'unavailable'): void {
    if (result === 'notPermitted') {
      const action = { label: t('map.openSettings'), onPress: () => void location.openSettings() };
      showToast({ message: t('map.locationNotPermitted'), action });
    } else if (result === 'unavailable') {
      showToast({ message: t('map.locationUnavailable') });
    } else {
      onLocated(result);
    }
  }

  return (
    <Touchable
      accessibilityLabel={t('map.locate')}
      aria-busy={isPending}
      onPress={() => mutate(undefined, { onSettled: (result) => showResult(result) })}
      style={styles.button}
    >
      {isPending ? (
        <ActivityIndicator color={colors.primaryText} aria-hidden />
      ) : (
        <Icon name="locate-outline" size={22} color="primaryText" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: MAP_CONTROL_SHADOW,
  },
}));
