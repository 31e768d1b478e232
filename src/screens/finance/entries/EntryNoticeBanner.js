import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import getEntryNotice from './getEntryNotice';

export default function EntryNoticeBanner({ entry }) {
  const { t } = useTranslation();
  const notice = getEntryNotice(entry);
  return notice && <Banner variant={notice.variant} message={t(`finance.notices.${notice.name}.message`)} />;
}
