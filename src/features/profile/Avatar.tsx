import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { createThemedStyles, RADIUS, SIZES, useIsCompactLayout } from '../../theme';

const AVATAR_SIZE = 56;

/** The initial of `name`, or a person icon without one. */
export function Avatar({ name }: { name: string | null }): ReactElement {
  const [initial] = [...(name ?? '')];
  const size = useIsCompactLayout() ? SIZES.tile : AVATAR_SIZE;
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size }]}>
      {initial ? (
        <Text variant="title" color="headerText" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person-outline" size={24} color="headerText" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
}));
