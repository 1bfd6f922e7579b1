import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { getEffectiveStatus, type Statement } from '../../domain/statements/statement';
import { useDeviceStore } from '../../state/deviceStore';
import { useUploadStore } from '../../state/statements/uploadStore';
import type { ColorName } from '../../theme/colors';
import { useStatementSubtitle } from './useStatementSubtitle';

const STATUS_COLORS: Record<Statement['status'], ColorName> = {
  pending: 'grey',
  parsed: 'blue',
  failed: 'negative',
  importing: 'caution',
  imported: 'positive',
  undoing: 'caution',
};

export function StatementRow({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useDeviceStore((state) => getEffectiveStatus(statement, state.nowMs));
  const isCurrentUpload = useUploadStore((state) => state.statementId === statement.id);

  return (
    <ListRow
      icon="document-text-outline"
      title={statement.fileName}
      subtitle={useStatementSubtitle(statement)}
      trailing={<Badge label={t(`statements.statuses.${status}`)} color={STATUS_COLORS[status]} />}
      onPress={() =>
        isCurrentUpload
          ? navigation.navigate('StatementUpload')
          : navigation.navigate('StatementReview', { statementId: statement.id })
      }
    />
  );
}
