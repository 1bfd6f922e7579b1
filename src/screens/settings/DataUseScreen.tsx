import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ExplanationRow } from './ExplanationRow';

const TOPICS_BY_GROUP = {
  stored: [
    { id: 'server', icon: 'cloud-outline', color: 'blue' },
    { id: 'phone', icon: 'phone-portrait-outline', color: 'blue' },
  ],
  sent: [
    { id: 'statements', icon: 'document-text-outline', color: 'violet' },
    { id: 'voice', icon: 'mic-outline', color: 'violet' },
    { id: 'assistant', icon: 'chatbubble-outline', color: 'violet' },
    { id: 'banks', icon: 'business-outline', color: 'violet' },
  ],
  never: [
    { id: 'biometrics', icon: 'finger-print-outline', color: 'positive' },
    { id: 'tracking', icon: 'eye-off-outline', color: 'positive' },
  ],
} as const;
const GROUPS = ['stored', 'sent', 'never'] as const;

export function DataUseScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader title={t('settings.dataUse.title')} />}>
      {GROUPS.map((group) => (
        <ListGroup key={group} title={t(`settings.dataUse.groups.${group}`)}>
          {TOPICS_BY_GROUP[group].map(({ id, icon, color }) => (
            <ExplanationRow
              key={id}
              icon={icon}
              color={color}
              title={t(`settings.dataUse.${id}.title`)}
              text={t(`settings.dataUse.${id}.text`)}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
