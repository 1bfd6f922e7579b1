import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { Divider } from '../../components/lists/Divider';
import { Text } from '../../components/Text';
import type { Invoice } from '../../domain/business/invoice';
import type { Language } from '../../domain/users/user';
import { createInvoiceDocument } from '../../i18n/createInvoiceDocument';
import { selectBusinessProfile } from '../../state/business/businessSelectors';
import { useDataStore } from '../../state/dataStore';
import { SPACING } from '../../theme/metrics';
import { AmountLine } from './AmountLine';

const INITIAL_LINE_COUNT = 10;

/** The text of the PDF, laid out for a phone's width. */
export function InvoicePreview({
  invoice,
  language,
}: {
  invoice: Invoice;
  language: Language;
}): ReactElement {
  const { t } = useTranslation();
  const country = useDataStore((state) => state.user?.homeCountry);
  const areAmountsHidden = useDataStore((state) => state.user?.areAmountsHidden);
  const profile = useDataStore(selectBusinessProfile);
  const [isExpanded, setIsExpanded] = useState(false);
  const content = useMemo(
    () => createInvoiceDocument(invoice, { language, country, profile, areAmountsHidden }),
    [invoice, language, country, profile, areAmountsHidden],
  );
  const { issuer, client } = content;
  const lines = isExpanded ? content.lines : content.lines.slice(0, INITIAL_LINE_COUNT);

  return (
    <Card testID="invoice-preview" style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="title">{content.title}</Text>
        <Text variant="label" color="textSecondary" isTabular>
          {content.number || content.stamp}
        </Text>
      </View>
      {!!issuer.name && (
        <View>
          <Text variant="label">{issuer.name}</Text>
          {!!issuer.details && <Text variant="secondary">{issuer.details}</Text>}
        </View>
      )}
      <Divider />
      <View>
        <Text variant="secondary">{client.label}</Text>
        <Text variant="label">{client.name}</Text>
        {!!client.details && <Text variant="secondary">{client.details}</Text>}
      </View>
      <FigureStrip figures={content.dates.map(({ label, text }) => ({ label, value: text }))} />
      {lines.length > 0 && <Divider />}
      {lines.map((line, index) => (
        <View key={index}>
          <AmountLine label={line.description} text={line.amount} />
          <Text variant="secondary" isTabular>{`${line.quantity} × ${line.unitPrice}`}</Text>
        </View>
      ))}
      {lines.length < content.lines.length && (
        <Button
          size="small"
          variant="secondary"
          label={t('common.seeAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Divider />
      <View style={styles.totals}>
        {content.subtotals.map((row) => (
          <AmountLine key={row.label} variant="secondary" {...row} />
        ))}
        <AmountLine variant="heading" {...content.total} />
      </View>
      {content.sections.map(({ label, text }) => (
        <View key={label}>
          <Text variant="secondary">{label}</Text>
          <Text>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  totals: { gap: SPACING.xs },
});
