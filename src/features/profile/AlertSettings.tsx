import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type IconName, ListGroup, ListItem, Switch, Text, useToast } from '../../components/ui';
import { useRequestAlertPermission } from '../../hooks/alerts/useNotificationPermission';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useUpdateProfileMutation } from '../../hooks/auth/useProfile';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { User } from '../../store/sessionSlice';
import { SPACING } from '../../theme';
import { AlertPermissionNotice } from '../alerts/AlertPermissionNotice';

interface AlertToggleProps {
  user: User;
  setting: 'delayAlertsOn' | 'cancellationAlertsOn' | 'noticeAlertsOn';
  icon: IconName;
}

function AlertToggle({ user, setting, icon }: AlertToggleProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestAlertPermission = useRequestAlertPermission();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useUpdateProfileMutation();
  const title = t(`profile.${setting}`);

  function updateSetting(isOn: boolean): void {
    if (isOn) requestAlertPermission();
    mutate(
      { [setting]: isOn },
      { onError: (error) => showToast({ message: getErrorMessage(error, t) }) },
    );
  }

  return (
    <ListItem
      icon={icon}
      title={title}
      trailing={
        <Switch
          accessibilityLabel={title}
          disabled={!isOnline}
          value={isPending ? Boolean(variables[setting]) : user[setting]}
          onValueChange={updateSetting}
        />
      }
    />
  );
}

export function AlertSettings({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.groups}>
      <ListGroup>
        <AlertToggle user={user} setting="delayAlertsOn" icon="time-outline" />
        <AlertToggle user={user} setting="cancellationAlertsOn" icon="close-circle-outline" />
        <AlertToggle user={user} setting="noticeAlertsOn" icon="megaphone-outline" />
        <Text variant="label" color="secondaryText" style={styles.note}>
          {t('profile.alertsNote')}
        </Text>
      </ListGroup>
      <AlertPermissionNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.sm },
  note: { paddingVertical: SPACING.md },
});
