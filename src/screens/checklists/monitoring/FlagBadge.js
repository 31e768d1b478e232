import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';

const FLAG_ICONS = {
  no_location: 'map-marker-off-outline',
  outside_store: 'map-marker-distance',
  mock_location: 'map-marker-alert-outline',
  clock_skew: 'clock-remove-outline',
  clock_rollback: 'history',
  early_answer: 'clock-fast',
  delay_not_elapsed: 'timer-alert-outline',
  duplicate_photo: 'image-multiple-outline',
};

export default function FlagBadge({ flag }) {
  const { t } = useTranslation();
  return <Badge color="pending" icon={FLAG_ICONS[flag]} label={t(`evidence.flags.${flag}`)} />;
}
