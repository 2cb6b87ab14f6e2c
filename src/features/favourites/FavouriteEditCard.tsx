import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, layout, Surface, Switch, Text } from '../../components/ui';
import type { Favourite } from '../../domain/favourites';
import { createThemedStyles, SIZES, SPACING } from '../../theme';
import { FavouriteTitle } from './FavouriteTitle';
import { formatFavouriteName } from './formatFavouriteName';
import { useFavouriteActions } from './useFavouriteActions';

/** A favourite in Edit mode, with its remove button and its alerts toggle. */
export function FavouriteEditCard({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { removeFavourite, setAlertsOn } = useFavouriteActions();
  const name = formatFavouriteName(favourite, t);
  return (
    <Surface style={styles.card}>
      <View style={[styles.row, styles.titleRow]}>
        <View style={styles.title}>
          <FavouriteTitle favourite={favourite} />
        </View>
        <IconButton
          variant="plain"
          icon="trash-outline"
          iconColor="danger"
          accessibilityLabel={t('favourites.remove', { name })}
          onPress={() => removeFavourite(favourite)}
        />
      </View>
      <View style={[styles.row, styles.alertsRow]}>
        <Icon
          name={favourite.alertsOn ? 'notifications' : 'notifications-off-outline'}
          size={18}
          color={favourite.alertsOn ? 'primaryText' : 'secondaryText'}
        />
        <Text variant="label" color="secondaryText" style={layout.fill}>
          {t(`favourites.alerts.${favourite.kind}`)}
        </Text>
        <Switch
          accessibilityLabel={t('favourites.spokenAlerts', { name })}
          value={favourite.alertsOn}
          onValueChange={(alertsOn) => setAlertsOn(favourite, alertsOn)}
        />
      </View>
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  titleRow: { marginRight: -SPACING.md },
  title: { flex: 1, paddingVertical: SPACING.sm },
  alertsRow: {
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
