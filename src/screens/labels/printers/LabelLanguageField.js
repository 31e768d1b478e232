import { LOCALES } from '@prumo/domain/accounts';
import { getPrintOptions } from '@prumo/domain/labels';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ChipsField from '../../../components/fields/ChipsField';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { saveLabelLocale } from '../../../state/labels/printerThunks';

export default function LabelLanguageField({ store }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [changeLocale] = useAsyncAction((locale) => dispatch(saveLabelLocale(store, locale)));
  return (
    <ChipsField
      label={t('printers.labelLanguage')}
      hint={t('printers.labelLanguageHint')}
      options={LOCALES.map((value) => ({ value, label: t(`printers.labelLanguages.${value}`) }))}
      value={getPrintOptions(store).locale}
      onChange={changeLocale}
    />
  );
}
