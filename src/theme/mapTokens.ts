import { useTheme } from './useTheme';

/** The same in both themes. */
export const MARKER_COLORS = {
  success: { background: '#0B8552', text: '#FFFFFF' },
  warning: { background: '#F2A626', text: '#101C36' },
  danger: { background: '#D2302A', text: '#FFFFFF' },
  neutral: { background: '#66728A', text: '#FFFFFF' },
} as const;

export type MarkerTone = keyof typeof MARKER_COLORS;

export const MAP_PATH_WIDTH = 3;
export const MAP_CONTROL_SHADOW = '0 2px 10px rgba(10, 17, 32, 0.14)';

/** The base map is muted, so that only trains have colour. */
const LIGHT_MAP_COLORS = {
  land: '#FAFBFE',
  foreignLand: '#E9EDF4',
  water: '#D5E2F1',
  border: '#C6CEDE',
  road: '#E9EDF4',
  rail: '#A3AFCB',
  label: '#66728A',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  land: '#1E2B48',
  foreignLand: '#111A2E',
  water: '#070D1A',
  border: '#334263',
  road: '#283656',
  rail: '#586A94',
  label: '#A0ADC8',
};

export function useMapColors(): MapColors {
  return useTheme().isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
