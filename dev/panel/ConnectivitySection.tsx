import type { ReactElement } from 'react';

import { ListGroup, ListItem, SectionHeader, Switch } from '../../src/components/ui';
import { updateDeviceSettings } from '../deviceSettings';
import { useFeedSettings } from './controlApi';
import { useDeviceSettings } from './useDeviceSettings';

export function ConnectivitySection(): ReactElement {
  const { isOffline } = useDeviceSettings();
  const [feedSettings, updateFeedSettings] = useFeedSettings();
  return (
    <>
      <SectionHeader title="Connectivity" />
      <ListGroup>
        <ListItem
          icon="airplane-outline"
          title="Offline"
          subtitle="The phone has no connection"
          trailing={
            <Switch
              accessibilityLabel="Offline"
              value={isOffline}
              onValueChange={(value) => updateDeviceSettings({ isOffline: value })}
            />
          }
        />
        <ListItem
          icon="pulse-outline"
          title="Feed outage"
          subtitle="The live feed stops answering"
          trailing={
            <Switch
              accessibilityLabel="Feed outage"
              disabled={!feedSettings}
              value={feedSettings?.feedOutage}
              onValueChange={(feedOutage) => updateFeedSettings({ feedOutage })}
            />
          }
        />
      </ListGroup>
    </>
  );
}
