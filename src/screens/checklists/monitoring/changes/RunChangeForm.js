import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import FormScreen from '../../../../components/FormScreen';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import useFeedback from '../../../../hooks/useFeedback';
import RunSummary from '../RunSummary';

/** The screen of a manager's `action` on `run`. Submitting dispatches `buildThunk(values)`. */
export default function RunChangeForm({ action, run, form, buildThunk, children }) {
  const { t } = useTranslation();
  const { formatDate, formatRunAssignee, formatRunWindow } = useEvidenceFormatters();
  const { showToast } = useFeedback();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  async function saveChange(values) {
    await dispatch(buildThunk(values));
    showToast(t(`runActions.${action}.done`));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(`runActions.${action}.label`)}
      subtitle={run.storeName}
      submitLabel={t('common.confirm')}
      form={form}
      onSubmit={saveChange}
    >
      <Card>
        <RunSummary
          run={run}
          attributes={{ date: formatDate(run.date), time: formatRunWindow(run), person: formatRunAssignee(run) }}
        />
      </Card>
      {children}
      <AppText variant="caption">{`${t(`runActions.${action}.explanation`)} ${t('runActions.audited')}`}</AppText>
    </FormScreen>
  );
}
