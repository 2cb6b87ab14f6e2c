import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { REPORT_TYPE_ICONS } from '../../components/report/reportTypeIcons';
import { Icon, Text, Touchable } from '../../components/ui';
import { REPORT_TYPES, type ReportType } from '../../domain/reports';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';

const MIN_TWO_COLUMN_WIDTH = 300;
/** The zero-width space lets "Cancelled/stopped" wrap between its words. */
const BREAKABLE_SLASH = '/\u200B';

interface ReportTypePickerProps {
  value: ReportType | undefined;
  isInvalid: boolean;
  onChange: (type: ReportType) => void;
}

export function ReportTypePicker({
  value,
  isInvalid,
  onChange,
}: ReportTypePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const optionWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '50%';
  return (
    <View role="radiogroup" accessibilityLabel={t('reports.typeLabel')} style={styles.grid}>
      {REPORT_TYPES.map((type) => {
        const isSelected = type === value;
        const label = t(`reports.types.${type}`);
        return (
          <View key={type} style={[styles.cell, { width: optionWidth }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={label}
              onPress={() => onChange(type)}
              style={[styles.option, isSelected && styles.selected, isInvalid && styles.invalid]}
            >
              <Icon
                name={REPORT_TYPE_ICONS[type][isSelected ? 'filled' : 'outline']}
                color="primaryText"
              />
              <Text
                variant="label"
                weight="medium"
                color={isSelected ? 'primaryText' : 'text'}
                style={styles.label}
              >
                {label.replace('/', BREAKABLE_SLASH)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  option: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.primaryBackground },
  invalid: { borderColor: colors.danger },
  label: { flex: 1 },
}));
