import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INVOICE_MARKER_COLOR } from '../../components/business/invoiceAppearance';
import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { Text } from '../../components/Text';
import { isOpenInvoice } from '../../domain/business/invoiceStatus';
import { ITEM_KINDS } from '../../domain/calendar/calendarItem';
import { useInvoices } from '../../hooks/business/useInvoices';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function KindLegend(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entries = ITEM_KINDS.map((kind) => ({
    label: t(`calendar.kinds.${kind}`),
    color: KIND_APPEARANCE[kind].color,
  }));
  if (useInvoices().some(isOpenInvoice)) {
    entries.push({ label: t('business.calendarLegend'), color: INVOICE_MARKER_COLOR });
  }

  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, color }) => (
        <View key={color} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <Text variant="caption" weight={400}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 6, height: 6, borderRadius: RADII.full },
});
