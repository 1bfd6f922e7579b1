import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import type { GoalProgress } from '../../domain/goals/goalProgress';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { GoalFigures } from './GoalFigures';
import { GoalProgressSheet } from './GoalProgressSheet';

const STATUS_COLORS: Record<GoalProgress['status'], ColorName> = {
  reached: 'positive',
  'on-track': 'positive',
  behind: 'caution',
  overdue: 'negative',
  'no-deadline': 'blue',
  unknown: 'grey',
};

export function GoalCard({ progress }: { progress: GoalProgress }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { goal, status } = progress;
  const accountName = useDataStore((state) => state.accounts[goal.accountId ?? '']?.name);
  const deadlineText =
    goal.deadline && t('goals.byDay', { day: format.formatDay(goal.deadline, 'withYear') });
  const subtitle = [deadlineText, accountName].filter(Boolean).join(' · ');
  const color = STATUS_COLORS[status];

  return (
    <Card testID="goal-card" style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon={status === 'reached' ? 'trophy-outline' : 'flag-outline'} color={color} />
        <View style={styles.title}>
          <Text variant="heading" numberOfLines={3}>
            {goal.name}
          </Text>
          {status !== 'unknown' && <Badge label={t(`goals.statuses.${status}`)} color={color} />}
        </View>
        <IconButton
          icon="create-outline"
          variant="plain"
          label={t('budgets.editNamed', { name: goal.name })}
          onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
        />
      </View>
      {progress.status === 'unknown' ? (
        <Text color="textSecondary">{t(`goals.unknown.${progress.reason}`)}</Text>
      ) : (
        <GoalFigures progress={progress} />
      )}
      {subtitle !== '' && <Text variant="secondary">{subtitle}</Text>}
      {!goal.accountId && status !== 'reached' && (
        <Button
          variant="secondary"
          label={t('goals.progress.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <GoalProgressSheet goal={goal} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, gap: 2 },
});
