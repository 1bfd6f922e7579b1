import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useBillNotices } from '../../hooks/bills/useBillNotices';
import { useDoubtfulMatches, useRecurringSuggestions } from '../../hooks/bills/useBillSuggestions';
import { BillNoticeBanner } from '../bills/BillNoticeBanner';

/** At most one notice: a shortfall, a late payday, a price rise, a doubtful match or suggestions. */
export function HomeBillNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [notice] = useBillNotices();
  const matchCount = useDoubtfulMatches().length;
  const suggestionCount = useRecurringSuggestions().length;
  if (notice) return <BillNoticeBanner notice={notice} />;
  if (matchCount === 0 && suggestionCount === 0) return null;

  return (
    <Banner
      icon={matchCount > 0 ? 'help-circle-outline' : 'repeat'}
      message={
        matchCount > 0
          ? t('projection.matches.notice', { count: matchCount })
          : t('projection.suggestions.notice', { count: suggestionCount })
      }
      action={{ label: t('projection.review'), onPress: () => navigation.navigate('Bills') }}
    />
  );
}
