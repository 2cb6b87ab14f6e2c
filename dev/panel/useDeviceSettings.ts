import { useEffect, useState } from 'react';

import {
  type DeviceSettings,
  getDeviceSettings,
  subscribeToDeviceSettings,
} from '../deviceSettings';

export function useDeviceSettings(): DeviceSettings {
  const [settings, setSettings] = useState(getDeviceSettings);
  useEffect(() => subscribeToDeviceSettings(() => setSettings(getDeviceSettings())), []);
  return settings;
}
