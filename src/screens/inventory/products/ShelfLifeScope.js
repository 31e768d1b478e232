import { listShelfLifeChanges, planProductEdit, resolveStoreProduct } from '@prumo/domain/products';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import useFormatters from '../../../hooks/useFormatters';
import formatChange from '../../../utils/formatChange';

/** Chooses whether the shelf lives are saved for the company or the store, and says what the company's would become. */
export default function ShelfLifeScope({ form, schema, subject }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data: values } = schema.safeParse(useWatch({ control: form.control }));
  const { product, override } = values ? planProductEdit(subject, values) : subject;
  const companyChanges = listShelfLifeChanges(subject.product, product);
  const keepsOwnValues = listShelfLifeChanges(product, resolveStoreProduct(product, override)).length > 0;
  const summaryLines = [
    t('products.companyChanges'),
    ...companyChanges.map((change) => formatChange({ t, formatters }, change)),
    t('products.otherStoresRule'),
    keepsOwnValues && t('products.keepsOwnValues'),
  ];

  return (
    <>
      <FormField
        form={form}
        name="isCompanyWide"
        component={ChipsField}
        label={t('products.applyTo')}
        options={[
          { value: true, label: t('common.allStores') },
          { value: false, label: t('products.thisStoreOnly') },
        ]}
      />
      {companyChanges.length > 0 && <Banner variant="info" message={summaryLines.filter(Boolean).join('\n')} />}
    </>
  );
}
