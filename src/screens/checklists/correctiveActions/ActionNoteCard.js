import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import PhotoThumbnail from '../../../forms/PhotoThumbnail';
import useFormatters from '../../../hooks/useFormatters';
import AttributeList from '../AttributeList';

/** Shows a comment, a done report or the closing, from `listActionEvents`. */
export default function ActionNoteCard({ event, action }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPersonName } = useFormatters();
  const { kind, note, photoKey, byUserName, occurredAt } = event;
  return (
    <Card stripe={kind === 'comment' ? null : 'done'}>
      <AppText variant="label">{t(`actions.events.${kind}`)}</AppText>
      <AppText>{note}</AppText>
      {photoKey && <PhotoThumbnail photoKey={photoKey} title={action.title} />}
      <AttributeList
        attributes={{ person: formatPersonName(byUserName), time: formatDateTime(occurredAt, action.timezone) }}
      />
    </Card>
  );
}
