import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';

const POINTS = [
  { name: 'shared', icon: 'list-outline' },
  { name: 'password', icon: 'lock-closed-outline' },
  { name: 'readOnly', icon: 'shield-checkmark-outline' },
] as const;

export function ConsentExplanation(): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {POINTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`banks.consent.${name}Title`)}
          subtitle={t(`banks.consent.${name}Message`)}
          subtitleLineCount={0}
        />
      ))}
    </ListGroup>
  );
}
