import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useBillNotices } from '../../hooks/bills/useBillNotices';
import { SPACING } from '../../theme/metrics';
import { BillNoticeBanner } from '../bills/BillNoticeBanner';
import { BillReviewBanner } from './BillReviewBanner';
import { DuplicatePaymentSection } from './DuplicatePaymentSection';
import { LeftToSpendCard } from './LeftToSpendCard';
import { MonthSpendingCard } from './MonthSpendingCard';
import { NetWorthCard } from './NetWorthCard';
import { NextBillsSection } from './NextBillsSection';
import { TodaySection } from './TodaySection';

export function HomeOverview({ hasAccounts }: { hasAccounts: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [notice] = useBillNotices();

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
      {notice && <BillNoticeBanner notice={notice} />}
      <DuplicatePaymentSection />
      <TodaySection />
      <NextBillsSection />
      {!notice && <BillReviewBanner />}
    </>
  );
}

const styles = StyleSheet.create({ figureCards: { flexDirection: 'row', gap: SPACING.md } });
