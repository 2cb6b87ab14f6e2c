import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

/** A train halfway along a line between two stations. */
export function RouteIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={220} height={80} viewBox="0 0 220 80">
        <Path
          d="M14 58H68C96 58 92 40 110 40S124 22 152 22H206"
          fill="none"
          stroke={colors.primaryBackground}
          strokeWidth={10}
          strokeLinecap="round"
        />
        <Circle
          cx={14}
          cy={58}
          r={8}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={4}
        />
        <Circle cx={206} cy={22} r={10} fill={colors.primary} />
        <Circle cx={110} cy={40} r={32} fill={colors.primaryBackground} />
        <Circle cx={110} cy={40} r={25} fill={colors.primary} />
        <Rect x={101} y={27} width={18} height={22} rx={5} fill={colors.onPrimary} />
        <Rect x={104} y={31} width={12} height={7} rx={2} fill={colors.primary} />
        <Circle cx={105.5} cy={43.5} r={1.6} fill={colors.primary} />
        <Circle cx={114.5} cy={43.5} r={1.6} fill={colors.primary} />
        <Path
          d="M105 49l-3 4M115 49l3 4"
          stroke={colors.onPrimary}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
