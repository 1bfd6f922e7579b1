import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useDoubtfulMatches, useRecurringSuggestions } from '../../hooks/bills/useBillSuggestions';

/** Links to the doubtful matches or, without any, to the recurring payment suggestions. */
export function BillReviewBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matchCount = useDoubtfulMatches().length;
  const suggestionCount = useRecurringSuggestions().length;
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
