import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import useFormatters from '../../../hooks/useFormatters';
import { dismissExtraAnswerNotice } from '../../../state/checklists/runThunks';
import { selectExtraAnswerNotices } from '../../../state/checklists/selectors';

/** Tells the user, until they dismiss it, about each of their finishes that arrived after someone else's. */
export default function ExtraAnswerNotices() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useDispatch();
  return useSelector(selectExtraAnswerNotices).map(({ id, name, date }) => (
    <Card key={id}>
      <AppText>{t('tasks.extraAnswerNotice', { name, date: formatDate(date) })}</AppText>
      <Button
        variant="secondary"
        isCompact
        label={t('tasks.dismissNotice')}
        onPress={() => dispatch(dismissExtraAnswerNotice(id))}
      />
    </Card>
  ));
}
