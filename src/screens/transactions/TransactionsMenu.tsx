import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/sheets/Sheet';

export function TransactionsMenu({
  onStartSelection,
}: {
  onStartSelection: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('transactions.list.options')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('transactions.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ListRow
            icon="checkmark-circle-outline"
            title={t('transactions.selection.start')}
            onPress={() => runAction(onStartSelection)}
          />
          <ListRow
            icon="pricetags-outline"
            title={t('categories.merchants.title')}
            hasChevron
            onPress={() => runAction(() => navigation.navigate('RememberedMerchants'))}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
