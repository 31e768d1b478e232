import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import UnsentBadge from '../../../components/UnsentBadge';
import formatMediaSize from '../../../utils/formatMediaSize';

export default function PrinterCard({ printer, isInUse, onUse, onEdit }) {
  const { t } = useTranslation();

  return (
    <Card stripe={isInUse ? 'done' : 'missed'}>
      <Row>
        <Fill>
          <AppText variant="heading">{printer.name}</AppText>
          <AppText variant="caption">{`${t(`printers.models.${printer.model}.name`)} · ${formatMediaSize(t, printer)}`}</AppText>
          <AppText variant="caption">{t('printers.address', { host: printer.host, port: printer.port })}</AppText>
        </Fill>
        {onEdit && (
          <IconButton icon="pencil-outline" label={t('printers.editNamed', { name: printer.name })} onPress={onEdit} />
        )}
      </Row>
      <Row isWrapped>
        {isInUse && <Badge color="done" icon="cellphone-check" label={t('printers.inUse')} />}
        {printer.isDefault && <Badge icon="star-outline" label={t('printers.default')} />}
        {printer.answersStatus === null && (
          <Badge color="pending" icon="help-circle-outline" label={t('printers.untested')} />
        )}
        <UnsentBadge groupId={printer.id} />
      </Row>
      {!isInUse && <Button variant="secondary" isCompact label={t('printers.useOnDevice')} onPress={onUse} />}
    </Card>
  );
}
