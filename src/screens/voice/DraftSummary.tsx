import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MainFigure } from '../../components/MainFigure';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';

interface DraftSummaryProps extends PropsWithChildren {
  icon: ReactNode;
  title: string;
  subtitle?: string;
  amountMinor: number | null;
  currency: string;
  /** Shows the fields without a tap, as when one of them has an error. */
  needsInput: boolean;
}

/** The draft's name and amount. A tap replaces it with `children`, the fields that edit them. */
export function DraftSummary(props: DraftSummaryProps): ReactElement {
  const { icon, title, subtitle, amountMinor, currency, needsInput, children } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  if (needsInput && !isEditing) setIsEditing(true);
  if (isEditing) return <>{children}</>;

  const summary =
    amountMinor === null
      ? title
      : `${title}, ${format.formatMoney(amountMinor, currency, { isAlwaysVisible: true })}`;
  return (
    <Card
      accessibilityLabel={t('voice.draft.editSummary', { summary })}
      onPress={() => setIsEditing(true)}
      style={styles.card}
    >
      {icon}
      <View style={styles.column}>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {amountMinor === null ? (
        <Icon name="create-outline" color="textSecondary" />
      ) : (
        <View style={styles.column}>
          <MainFigure
            isAlwaysVisible
            amountMinor={amountMinor}
            currency={currency}
            size={34}
            align="right"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flex: 1 },
});
