import { normalizeText } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import TextField from '../../components/fields/TextField';
import Sheet from '../../components/Sheet';
import OpenBillsWarning from '../finance/OpenBillsWarning';
import ConnectionNotice from './ConnectionNotice';
import UnsentWorkBanner from './devices/UnsentWorkBanner';

export default function DeleteStoreSheet({ store, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const isNameTyped = normalizeText(typedName) === normalizeText(store.name);

  return (
    <Sheet
      title={t('stores.delete.title')}
      onClose={onClose}
      footer={
        <Button variant="danger" label={t('stores.delete.confirm')} disabled={!isNameTyped} onPress={onConfirm} />
      }
    >
      <ConnectionNotice />
      <OpenBillsWarning store={store} />
      <AppText>{t('stores.delete.message')}</AppText>
      <UnsentWorkBanner storeId={store.id} />
      <TextField
        label={t('stores.delete.typeName', { name: store.name })}
        autoCorrect={false}
        value={typedName}
        onChange={setTypedName}
      />
    </Sheet>
  );
}
