import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import { selectIsPrinting } from '../../state/labels/slice';
import { useTheme } from '../../theme';
import LabelCard from './LabelCard';

const EMPTY_ICONS = { expiring: 'clock-check-outline', expired: 'check-circle-outline', unprinted: 'printer-check' };

/** The labels of the expiring, expired or unprinted `view`. */
export default function OpenLabelList({ view, list, labelsByView, now, onPrint }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isPrinting = useSelector(selectIsPrinting);
  const expiredCount = labelsByView.expired.length;

  const renderPrintButton = (label) => (
    <IconButton
      icon="printer-outline"
      label={t('labels.printNamed', { name: label.productName })}
      disabled={isPrinting}
      onPress={() => onPrint([label])}
      style={{ backgroundColor: colors.surface }}
    />
  );

  return (
    <CardList
      list={list}
      items={labelsByView[view]}
      header={
        view === 'expiring' &&
        expiredCount > 0 && (
          <Banner
            variant="error"
            message={t('labels.expiredCount', { count: expiredCount })}
            onPress={() => navigation.setParams({ view: 'expired' })}
          />
        )
      }
      renderItem={(label) => (
        <LabelCard label={label} now={now} action={view === 'unprinted' && renderPrintButton(label)} />
      )}
      emptyState={
        <EmptyState
          icon={EMPTY_ICONS[view]}
          title={t(`labels.empty.${view}.title`)}
          message={t(`labels.empty.${view}.message`)}
        />
      }
    />
  );
}
