import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/ui';
import type { TrainDetailTab } from '../../lib/routeParams';

interface TrainDetailTabsProps {
  tab: TrainDetailTab;
  reportCount: number;
  onChange: (tab: TrainDetailTab) => void;
}

export function TrainDetailTabs({
  tab,
  reportCount,
  onChange,
}: TrainDetailTabsProps): ReactElement {
  const { t } = useTranslation();
  const reportsLabel =
    reportCount > 0 ? t('reports.tabWithCount', { reportCount }) : t('reports.tab');
  return (
    <SegmentedControl
      options={[
        { value: 'stops', label: t('reports.stopsTab') },
        { value: 'reports', label: reportsLabel },
      ]}
      value={tab}
      onChange={onChange}
    />
  );
}
