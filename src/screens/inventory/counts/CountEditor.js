import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import { countEditorClosed } from '../../../state/inventory/countDrafts';
import CountInputRow from './CountInputRow';
import CountProductList from './CountProductList';

export default function CountEditor({ week, productList }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  useEffect(() => () => dispatch(countEditorClosed()), [dispatch]);

  return (
    <CountProductList
      list={productList}
      header={<AppText variant="caption">{t('count.instructions')}</AppText>}
      renderItem={(product) => <CountInputRow key={product.id} week={week} product={product} />}
    />
  );
}
