import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SPACING } from '../../theme/metrics';
import { DuplicatePaymentSection } from './DuplicatePaymentSection';
import { HomeBillNotice } from './HomeBillNotice';
import { LeftToSpendCard } from './LeftToSpendCard';
import { MonthSpendingCard } from './MonthSpendingCard';
import { NetWorthCard } from './NetWorthCard';
import { NextBillsSection } from './NextBillsSection';
import { TodaySection } from './TodaySection';

export function HomeOverview({ hasAccounts }: { hasAccounts: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {hasAccounts ? (
        <>
          <NetWorthCard />
          <View style={styles.figureCards}>
            <LeftToSpendCard />
            <MonthSpendingCard />
          </View>
        </>
      ) : (
        <ListGroup>
          <ListRow
            icon="wallet-outline"
            title={t('home.empty.addAccount')}
            subtitle={t('home.addAccountHint')}
            hasChevron
            onPress={() => navigation.navigate('AddAccount')}
          />
        </ListGroup>
      )}
      <HomeBillNotice />
      <DuplicatePaymentSection />
      <TodaySection />
      <NextBillsSection />
    </>
  );
}

const styles = StyleSheet.create({ figureCards: { flexDirection: 'row', gap: SPACING.md } });
