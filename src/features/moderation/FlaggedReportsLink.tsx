import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Icon, IconTile, layout, Surface, Text } from '../../components/ui';
import { useFlaggedReportsQuery } from '../../hooks/moderation/useFlaggedReports';
import { SPACING } from '../../theme';

/** Profile's entry for moderators, with the number of reports that await review. */
export function FlaggedReportsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useFlaggedReportsQuery().data?.filter(({ reviewed }) => !reviewed).length ?? 0;
  return (
    <Surface
      accessibilityLabel={count > 0 ? t('moderation.spokenLink', { count }) : t('moderation.title')}
      onPress={() => navigation.navigate('FlaggedReports')}
      style={styles.link}
    >
      <IconTile icon="flag-outline" />
      <Text weight="medium" style={layout.fill}>
        {t('moderation.title')}
      </Text>
      {count > 0 && <Badge tone="danger" label={String(count)} />}
      <Icon name="chevron-forward" size={16} color="secondaryText" />
    </Surface>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
