import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, SectionHeader, Surface, Text, TextField } from '../../src/components/ui';
import type { Schema } from '../../src/lib/apiTypes';
import { SPACING } from '../../src/theme';
import { API_URL } from '../addresses';
import { updateDeviceSettings } from '../deviceSettings';
import { getPositionNorthOf } from '../positions';

const REFRESH_INTERVAL_MS = 10_000;
const PLACEMENTS = [
  { label: 'Beside the train', distanceKm: 0.3 },
  { label: '50 km away', distanceKm: 50 },
];

async function fetchRunningTrains(): Promise<Schema<'TrainSummary'>[]> {
  const response = await fetch(`${API_URL}/trains`);
  return (await response.json()).trains;
}

/** Reads the app's frame, whose URL names the train on screen. */
function getOpenTripId(): string | undefined {
  const path = document.querySelector('iframe')?.contentWindow?.location.pathname ?? '';
  return /^\/train\/([^/]+)/.exec(decodeURIComponent(path))?.[1];
}

export function RideSection(): ReactElement {
  const [number, setNumber] = useState('');
  const [status, setStatus] = useState('Open a running train in the app, or enter its number');
  const { data: trains } = useQuery({
    queryKey: ['trains'],
    queryFn: fetchRunningTrains,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  function placePhone(distanceKm: number): void {
    const train = trains?.find((candidate) =>
      number.trim() ? candidate.number === number.trim() : candidate.tripId === getOpenTripId(),
    );
    if (!train || train.lat === null || train.lon === null) {
      return setStatus('No such running train. Open one in the app, or enter its number');
    }
    const position = getPositionNorthOf({ lat: train.lat, lon: train.lon }, distanceKm);
    updateDeviceSettings({ position });
    setStatus(`The phone is ${distanceKm} km from train ${train.number}`);
  }

  return (
    <>
      <SectionHeader title="Ride" />
      <Surface style={styles.controls}>
        <TextField
          label="Train number"
          placeholder="The train on screen"
          value={number}
          onChangeText={setNumber}
        />
        {PLACEMENTS.map(({ label, distanceKm }) => (
          <Button
            key={label}
            variant="secondary"
            label={label}
            onPress={() => placePhone(distanceKm)}
          />
        ))}
        <Text variant="label" color="secondaryText">
          {status}
        </Text>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm } });
