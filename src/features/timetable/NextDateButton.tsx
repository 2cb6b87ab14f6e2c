import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { formatDate } from '../../domain/dateLabels';

interface NextDateButtonProps {
  date: string | null;
  onSelectDate: (date: string) => void;
}

export function NextDateButton({ date, onSelectDate }: NextDateButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (date === null) return null;
  return (
    <Button
      label={t('timetable.nextDirectTrain', { date: formatDate(date, 'medium') })}
      onPress={() => onSelectDate(date)}
    />
  );
}
