import type { ReactElement } from 'react';

import { SectionHeader, SegmentedControl, Surface } from '../../src/components/ui';
import type { Schema } from '../../src/lib/apiTypes';
import { useFeedSettings } from './controlApi';

const STATUS_OPTIONS: { value: Schema<'TrafficStatus'>; label: string }[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'disrupted', label: 'Disrupted' },
  { value: 'severe', label: 'Severe' },
];

/** Chooses the notices on the simulated page. The app shows them after the worker's next poll. */
export function TrafficSection(): ReactElement | null {
  const [feedSettings, updateFeedSettings] = useFeedSettings();
  if (!feedSettings) return null;
  return (
    <>
      <SectionHeader title="Traffic status" />
      <Surface>
        <SegmentedControl
          options={STATUS_OPTIONS}
          value={feedSettings.trafficStatus}
          onChange={(trafficStatus) => updateFeedSettings({ trafficStatus })}
        />
      </Surface>
    </>
  );
}
