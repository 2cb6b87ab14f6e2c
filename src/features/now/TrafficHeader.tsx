import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  IconButton,
  type IconName,
  layout,
  PageHeader,
  Text,
  Touchable,
} from '../../components/ui';
import { formatDateTime } from '../../domain/dateLabels';
import {
  getTrafficSummary,
  type RouteNoticeIds,
  type TrafficDetail,
} from '../../domain/trafficSummary';
import type { ViewState } from '../../domain/viewState';
import type { Schema } from '../../lib/apiTypes';
import { type ColorName, SPACING } from '../../theme';

const CLEAR_ICON = { name: 'checkmark-circle', color: 'headerSuccess' } as const;
const WARNING_ICON = { name: 'warning', color: 'headerWarning' } as const;
const SEVERE_ICON = { name: 'alert-circle', color: 'headerDanger' } as const;
const UNKNOWN_ICON = { name: 'time-outline', color: 'headerMutedText' } as const;

const DETAIL_ICONS: Record<TrafficDetail['kind'], { name: IconName; color: ColorName }> = {
  noDisruptions: CLEAR_ICON,
  routesUnaffected: CLEAR_ICON,
  disruptions: WARNING_ICON,
  worksOnRoutes: WARNING_ICON,
  disruptionOnRoutes: SEVERE_ICON,
  stale: UNKNOWN_ICON,
  unread: UNKNOWN_ICON,
};

interface TrafficHeaderProps {
  state: ViewState<Schema<'NoticesResponse'>>;
  routes: RouteNoticeIds[];
  now: number;
}

function formatDetail(detail: TrafficDetail, now: number, t: TFunction): string {
  if ('count' in detail) return t(`now.traffic.${detail.kind}`, { count: detail.count });
  if (detail.kind !== 'stale') return t(`now.traffic.${detail.kind}`);
  return t('now.traffic.stale', { time: formatDateTime(detail.checkedAt, now) });
}

function getContent(
  { state, routes, now }: TrafficHeaderProps,
  t: TFunction,
): { title: string; message: string; icon: { name: IconName; color: ColorName } } {
  if (state.kind !== 'ready') {
    const title = t(state.kind === 'loading' ? 'now.traffic.checking' : 'now.traffic.unknown');
    return { title, message: t(`now.traffic.${state.kind}`), icon: UNKNOWN_ICON };
  }
  const { status, detail } = getTrafficSummary(state.data, routes, now);
  const isSevere = status === 'severe' && detail.kind === 'disruptions';
  return {
    title: t(`now.traffic.${status}`),
    message: formatDetail(detail, now, t),
    icon: isSevere ? SEVERE_ICON : DETAIL_ICONS[detail.kind],
  };
}

/** Now's header: the Profile button, and the traffic status, which opens Notices. */
export function TrafficHeader(props: TrafficHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, message, icon } = getContent(props, t);
  return (
    <PageHeader
      variant="hero"
      title={
        <Text variant="heading" role="heading" color="headerText">
          {t('common.appName')}
        </Text>
      }
      actions={
        <IconButton
          variant="header"
          icon="person-outline"
          accessibilityLabel={t('now.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      }
    >
      <Touchable
        accessibilityLabel={`${title}. ${message}`}
        onPress={() => navigation.navigate('Notices')}
        style={styles.status}
      >
        <Text variant="display" color="headerText">
          {title}
        </Text>
        <View style={styles.detail}>
          <Icon {...icon} size={18} />
          <Text variant="label" color="headerMutedText" style={layout.fill}>
            {message}
          </Text>
          <Icon name="chevron-forward" size={16} color="headerMutedText" />
        </View>
      </Touchable>
    </PageHeader>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, marginTop: -SPACING.xs, paddingBottom: SPACING.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
