import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListItemProps {
  icon: IconName;
  title: string;
  /** Replaces the rendering of `title`, which stays the accessible name. */
  titleContent?: ReactNode;
  subtitle?: string;
  tone?: Tone;
  onPress?: () => void;
  hasChevron?: boolean;
  /** A sibling of the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
}

/** A row of a `ListGroup`. */
export function ListItem({
  icon,
  title,
  titleContent,
  subtitle,
  tone,
  onPress,
  hasChevron,
  trailing,
}: ListItemProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text weight="medium">{titleContent ?? title}</Text>
        {subtitle !== undefined && (
          <Text variant="label" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={16} color="secondaryText" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
