import type { MapStyleElement } from 'react-native-maps';

import type { MapColors } from '../../theme';

const HIDDEN = [{ visibility: 'off' }];

/** Returns Google's JSON style for a muted base map. A later rule overrides an earlier one. */
export function getGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    {
      featureType: 'administrative.country',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.border }],
    },
    { featureType: 'administrative.province', stylers: HIDDEN },
    { featureType: 'poi', stylers: HIDDEN },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road', elementType: 'labels', stylers: HIDDEN },
    {
      featureType: 'transit.line',
      elementType: 'geometry',
      stylers: [{ visibility: 'on' }, { color: colors.rail }, { weight: 1.5 }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}
