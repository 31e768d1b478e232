import { getInvoiceNumber, hasPayableAmounts, isInvoiceVoid, needsReview } from '@prumo/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import { confirmInvoiceReview } from '../../../state/invoices/thunks';
import InstallmentList from './InstallmentList';
import InvoiceDetails from './InvoiceDetails';
import MoveInvoiceButton from './MoveInvoiceButton';
import useRouteInvoice from './useRouteInvoice';

export default function InvoiceScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const store = useActiveStore();
  const invoice = useRouteInvoice();
  const isVoid = isInvoiceVoid(invoice);
  const isOpen = !isVoid && !invoice.convertedAt;

  async function confirmReview() {
    const question = {
      title: t('invoices.confirmReviewTitle'),
      message: t('invoices.confirmReviewMessage'),
      confirmLabel: t('common.confirm'),
    };
    if (await requestConfirmation(question)) await dispatch(confirmInvoiceReview(invoice));
  }

  function renderMainAction() {
    if (!isVoid && needsReview(invoice)) return <Button label={t('invoices.confirmReview')} onPress={confirmReview} />;
    if (!isOpen || !hasPayableAmounts(invoice)) return null;
    return <Button label={t('invoices.convert')} onPress={() => navigation.navigate('InvoicePayables', { invoice })} />;
  }

  return (
    <Screen
      title={t('invoices.title', { number: getInvoiceNumber(invoice.accessKey) })}
      subtitle={store.name}
      mainAction={renderMainAction()}
    >
      <ScrollContent>
        {isVoid && <Banner variant="error" message={t(`invoices.notices.${invoice.status}`)} />}
        {isVoid && invoice.linkedEntryId && <Banner message={t('invoices.notices.voidWithPayables')} />}
        {isOpen && invoice.status === 'summary' && <Banner variant="info" message={t('invoices.notices.summary')} />}
        {isOpen && !hasPayableAmounts(invoice) && <Banner message={t('errors.invoice_amount_invalid')} />}
        {!isVoid && invoice.convertedAt && needsReview(invoice) && (
          <Banner message={t('invoices.notices.reviewAfterConversion')} />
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
        {!invoice.convertedAt && <MoveInvoiceButton invoice={invoice} />}
      </ScrollContent>
    </Screen>
  );
}
