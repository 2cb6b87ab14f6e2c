import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SectionHeader, SegmentedControl, Surface, Text } from '../../src/components/ui';
import type { Alert } from '../../src/domain/alerts';
import type { NotificationPermission } from '../../src/services/device/notifier';
import { SPACING } from '../../src/theme';
import { updateDeviceSettings } from '../deviceSettings';
import { callControlRoute } from './controlApi';
import { useDeviceSettings } from './useDeviceSettings';

const PERMISSION_OPTIONS: { value: NotificationPermission; label: string }[] = [
  { value: 'denied', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'blocked', label: 'Blocked' },
];

const ALERT_KINDS: { kind: Alert['kind']; label: string }[] = [
  { kind: 'delay', label: 'Delay' },
  { kind: 'cancellation', label: 'Cancelled' },
  { kind: 'notice', label: 'Notice' },
];

/** Sends an alert through the server to the user whose session the app's frame has stored. */
async function emitAlert(kind: Alert['kind']): Promise<void> {
  const session = JSON.parse(localStorage.getItem('persist:session') ?? '{}');
  const user = JSON.parse(session.user ?? 'null');
  if (!user) throw new Error('Sign in first: alerts belong to an account');
  await callControlRoute('POST', '/control/alerts', { user: user.id, kind });
}

export function AlertSection(): ReactElement {
  const { notificationPermission } = useDeviceSettings();
  const { mutate, error } = useMutation({ mutationFn: emitAlert });
  return (
    <>
      <SectionHeader title="Alerts" />
      <Surface style={styles.controls}>
        <SegmentedControl
          options={PERMISSION_OPTIONS}
          value={notificationPermission}
          onChange={(value) => updateDeviceSettings({ notificationPermission: value })}
        />
        <View style={styles.buttons}>
          {ALERT_KINDS.map(({ kind, label }) => (
            <Button
              key={kind}
              variant="secondary"
              label={label}
              onPress={() => mutate(kind)}
              style={styles.button}
            />
          ))}
        </View>
        <Text variant="label" color={error ? 'danger' : 'secondaryText'}>
          {error?.message ?? 'Emits a test alert to the signed-in user'}
        </Text>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
