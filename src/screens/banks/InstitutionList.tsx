import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/fields/SearchField';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import type { Institution } from '../../domain/banks/bankCallables';
import { normalizeText } from '../../domain/text/normalizeText';
import { BankLogo } from './BankLogo';

interface InstitutionListProps {
  institutions: Institution[];
  onSelect: (institution: Institution) => void;
  onOtherMethod: () => void;
}

export function InstitutionList({
  institutions,
  onSelect,
  onOtherMethod,
}: InstitutionListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = institutions.filter(({ name }) =>
    normalizeText(name).includes(normalizeText(query.trim())),
  );

  return (
    <>
      <SearchField label={t('banks.institutions.search')} value={query} onChangeText={setQuery} />
      {matches.length > 0 && (
        <ListGroup>
          {matches.map((institution) => (
            <ListRow
              key={institution.id}
              leading={<BankLogo name={institution.name} />}
              title={institution.name}
              hasChevron
              onPress={() => onSelect(institution)}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="help-outline"
          title={t('banks.institutions.missingTitle')}
          subtitle={t('banks.institutions.missingMessage')}
          subtitleLineCount={0}
          hasChevron
          onPress={onOtherMethod}
        />
      </ListGroup>
    </>
  );
}
