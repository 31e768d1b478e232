import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';

const KIND_ICONS = { replaced: 'history', conflicting: 'call-split' };

/** Marks an answer that does not count. `kind` is replaced or conflicting. */
export default function KindBadge({ kind }) {
  const { t } = useTranslation();
  return <Badge icon={KIND_ICONS[kind]} label={t(`evidence.kinds.${kind}`)} />;
}
