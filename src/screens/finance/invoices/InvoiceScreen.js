import { isManagerRole } from '@prumo/domain/access';
import { getInvoiceNumber, hasPayableAmounts, isInvoiceVoid, needsReview } from '@prumo/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useFeedback from '../../../hooks/useFeedback';
import { confirmInvoiceReview, shareInvoiceXml } from '../../../state/invoices/thunks';
import DeleteInvoiceButton from './DeleteInvoiceButton';
import InstallmentList from './InstallmentList';
import InvoiceDetails from './InvoiceDetails';
import MoveInvoiceButton from './MoveInvoiceButton';
import useRouteInvoice from './useRouteInvoice';

/** Route parameters: `invoice`, and its `store` with the user's `role`. */
export default function InvoiceScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const { store } = route.params;
  const invoice = useRouteInvoice();
  const isVoid = isInvoiceVoid(invoice);
  const isOpen = !isVoid && !invoice.convertedAt;
  const isEditable = isManagerRole(store.role) && !store.deletedAt;
  // The XML of a cancelled invoice still reads as authorized.
  const fileTitle = isVoid ? `${invoice.accessKey}-${t(`invoices.badges.${invoice.status}`)}` : invoice.accessKey;

  async function confirmReview() {
    const confirmation = {
      title: t('invoices.confirmReviewTitle'),
      message: t('invoices.confirmReviewMessage'),
      confirmLabel: t('common.confirm'),
    };
    if (await requestConfirmation(confirmation)) await dispatch(confirmInvoiceReview(invoice));
  }

  function renderMainAction() {
    if (!isVoid && needsReview(invoice)) return <Button label={t('invoices.confirmReview')} onPress={confirmReview} />;
    if (!isOpen || !hasPayableAmounts(invoice)) return null;
    return (
      <Button
        label={t('invoices.convert')}
        onPress={() => navigation.navigate('InvoicePayables', { invoice, store })}
      />
    );
  }

  return (
    <Screen
      title={t('invoices.title', { number: getInvoiceNumber(invoice.accessKey) })}
      subtitle={store.name}
      mainAction={isEditable && renderMainAction()}
    >
      <ScrollContent>
        {isVoid && <Banner variant="error" message={t(`invoices.notices.${invoice.status}`)} />}
        {isVoid && invoice.linkedEntryId && <Banner message={t('invoices.notices.voidWithPayables')} />}
        {!isVoid && !invoice.isDelivered && <Banner variant="info" message={t('invoices.notices.undelivered')} />}
        {isOpen && invoice.status === 'summary' && <Banner variant="info" message={t('invoices.notices.summary')} />}
        {isOpen && !hasPayableAmounts(invoice) && <Banner message={t('errors.invoice_amount_invalid')} />}
        {!isVoid && invoice.convertedAt && needsReview(invoice) && (
          <Banner message={t('invoices.notices.reviewAfterConversion')} />
        )}
        {!isVoid && invoice.installmentNotice && (
          <Banner message={t(`invoices.notices.${invoice.installmentNotice}`)} />
        )}
        {invoice.reviewReasons.map((reason) => (
          <Banner
            key={reason}
            variant={invoice.confirmedReasons.includes(reason) ? 'info' : 'warning'}
            message={t(`invoices.reviewReasons.${reason}`)}
          />
        ))}
        <InvoiceDetails invoice={invoice} timezone={store.timezone} />
        {invoice.installments.length > 0 && (
          <InstallmentList title={t('invoices.installments')} installments={invoice.installments} />
        )}
        <Button
          variant="secondary"
          isCompact
          icon="share-variant-outline"
          label={t('invoices.shareXml')}
          onPress={() => dispatch(shareInvoiceXml(invoice, fileTitle))}
        />
        {isEditable && !invoice.convertedAt && (
          <>
            <MoveInvoiceButton invoice={invoice} />
            {!invoice.isDelivered && <DeleteInvoiceButton invoice={invoice} />}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
