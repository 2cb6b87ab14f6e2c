import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SectionHeader, SegmentedControl, Surface, Text } from '../../src/components/ui';
import type { Coordinates } from '../../src/lib/coordinates';
import type { LocationPermission } from '../../src/services/device/location';
import { SPACING } from '../../src/theme';
import { DEFAULT_POSITION, updateDeviceSettings } from '../deviceSettings';
import { useDeviceSettings } from './useDeviceSettings';

const PERMISSION_OPTIONS: { value: LocationPermission; label: string }[] = [
  { value: 'granted', label: 'Precise' },
  { value: 'approximate', label: 'Approx.' },
  { value: 'denied', label: 'Denied' },
  { value: 'blocked', label: 'Blocked' },
];

const POSITION_PRESETS: { label: string; position: Coordinates | null }[] = [
  { label: 'Zagreb', position: DEFAULT_POSITION },
  { label: 'Split', position: { lat: 43.5047, lon: 16.4431 } },
  { label: 'No fix', position: null },
];

export function LocationSection(): ReactElement {
  const { locationPermission, position } = useDeviceSettings();
  return (
    <>
      <SectionHeader title="Location" />
      <Surface style={styles.controls}>
        <SegmentedControl
          options={PERMISSION_OPTIONS}
          value={locationPermission}
          onChange={(value) => updateDeviceSettings({ locationPermission: value })}
        />
        <View style={styles.presets}>
          {POSITION_PRESETS.map((preset) => (
            <Button
              key={preset.label}
              variant="secondary"
              label={preset.label}
              onPress={() => updateDeviceSettings({ position: preset.position })}
              style={styles.preset}
            />
          ))}
        </View>
        <Text variant="label" color="secondaryText">
          {position
            ? `The phone is at ${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}`
            : 'The phone has no position'}
        </Text>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: { flexGrow: 1 },
});
