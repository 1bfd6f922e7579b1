import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useDataStore } from '../../state/dataStore';

/** Opens the list of statements, and says when one waits for review. */
export function StatementsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsReview = useDataStore((state) =>
    Object.values(state.statements).some(({ status }) => status === 'parsed'),
  );

  return (
    <ListGroup>
      <ListRow
        icon="document-text-outline"
        title={t('statements.title')}
        subtitle={t(needsReview ? 'statements.upload.ready' : 'statements.upload.methodHint')}
        subtitleColor={needsReview ? 'blue' : undefined}
        hasChevron
        onPress={() => navigation.navigate('Statements')}
      />
    </ListGroup>
  );
}
