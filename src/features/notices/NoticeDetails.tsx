import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Icon, type IconName, Text, Touchable, useToast } from '../../components/ui';
import { formatNoticePeriod } from '../../domain/noticeLabels';
import type { Notice } from '../../domain/notices';
import type { Schema } from '../../lib/apiTypes';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';

interface NoticeFieldProps {
  icon: IconName;
  label: string;
  values: string[];
}

function NoticeField({ icon, label, values }: NoticeFieldProps): ReactElement | null {
  const styles = useStyles();
  if (values.length === 0) return null;
  return (
    <View accessible style={styles.field}>
      <Icon name={icon} size={18} color="secondaryText" />
      <View style={styles.fill}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        {values.map((value, index) => (
          <Text key={index} variant="label" weight="medium">
            {value}
          </Text>
        ))}
      </View>
    </View>
  );
}

function NoticeLink({ text, url }: Schema<'NoticeLink'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();

  function openLink(): void {
    Linking.openURL(url).catch(() => showToast({ message: t('notices.linkFailed') }));
  }

  return (
    <Touchable role="link" accessibilityLabel={text} onPress={openLink} style={styles.link}>
      <Text variant="label" weight="semibold" color="primaryText" style={styles.fill}>
        {text}
      </Text>
      <Icon name="open-outline" size={18} color="primaryText" />
    </Touchable>
  );
}

/** A notice's validity, lines, full text and links. */
export function NoticeDetails({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paragraphs = notice.body.split('\n\n').filter(Boolean);
  const links = notice.links.filter(({ url }) => url.startsWith('https://'));
  return (
    <View style={styles.details}>
      <View style={styles.fields}>
        <NoticeField
          icon="calendar-outline"
          label={t('notices.validity')}
          values={notice.periods.map((period) => formatNoticePeriod(period, t))}
        />
        <NoticeField
          icon="git-commit-outline"
          label={t('notices.affectedLines')}
          values={notice.lines.map((line) => line.stations.map(({ name }) => name).join(' – '))}
        />
      </View>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable accessibilityLanguage="hr">
          {paragraph}
        </Text>
      ))}
      {links.map((link, index) => (
        <NoticeLink key={index} {...link} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { gap: SPACING.md, paddingBottom: SPACING.lg },
  fields: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  field: { flexDirection: 'row', gap: SPACING.md },
  fill: { flex: 1 },
  link: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryBackground,
  },
}));
