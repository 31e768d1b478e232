import { getDocumentStatus, PDF_MIME_TYPE } from '@prumo/domain/documents';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Fill from '../../components/Fill';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import UnsentBadge from '../../components/UnsentBadge';
import useAsyncAction from '../../hooks/useAsyncAction';
import useFormatters from '../../hooks/useFormatters';
import useSessionServices from '../../hooks/useSessionServices';
import { getDownloadPath } from '../../state/documents/files';
import { downloadDocument, openInSystemViewer, shareDocument } from '../../state/documents/thunks';
import { selectRecord } from '../../state/records/selectors';

const STATUS_STYLES = {
  valid: { color: 'done', icon: 'check' },
  expiring: { color: 'pending', icon: 'clock-outline' },
  expired: { color: 'late', icon: 'alert' },
};

export default function DocumentCard({ document, today, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { formatDate } = useFormatters();
  const { adapters, userId } = useSessionServices();
  const { id, name, expiryDate, mimeType } = document;
  const status = getDocumentStatus(document, today);
  const isPdf = mimeType === PDF_MIME_TYPE;

  // Both actions render the card again when they end, which updates `isDownloaded`.
  const [shareFile] = useAsyncAction(() => dispatch(shareDocument(document)));
  const [openFile] = useAsyncAction(async () => {
    if (isPdf) await dispatch(openInSystemViewer(document));
    else navigation.navigate('DocumentPhoto', { title: name, uri: await dispatch(downloadDocument(document)) });
  });
  const isDownloaded = adapters.photoFiles.hasFile(getDownloadPath(userId, document));
  // The download of a deleted or unsynced store's document lasts only until the next sync.
  const isKeptOffline = useSelector((state) => Boolean(selectRecord(state, 'document', id)));
  const statusText = expiryDate
    ? t(`documents.statuses.${status}`, { date: formatDate(expiryDate) })
    : t('documents.noExpiry');

  return (
    <Card stripe={STATUS_STYLES[status].color}>
      <AppText variant="heading">{name}</AppText>
      <Row isWrapped>
        <Badge {...STATUS_STYLES[status]} label={statusText} />
        <UnsentBadge groupId={id} />
      </Row>
      {isKeptOffline && (
        <AppText variant="caption">{t(isDownloaded ? 'documents.downloaded' : 'documents.notDownloaded')}</AppText>
      )}
      <Row gap={0}>
        <Button
          variant="secondary"
          isCompact
          icon={isPdf ? 'file-pdf-box' : 'image-outline'}
          label={t('documents.open')}
          aria-label={`${t('documents.open')}: ${name}`}
          onPress={openFile}
        />
        <Fill />
        <IconButton icon="share-variant-outline" label={`${t('common.share')}: ${name}`} onPress={shareFile} />
        {onEdit && <IconButton icon="pencil-outline" label={`${t('common.edit')}: ${name}`} onPress={onEdit} />}
      </Row>
    </Card>
  );
}
