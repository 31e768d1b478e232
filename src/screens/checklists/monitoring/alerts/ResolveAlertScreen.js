import { resolveAlertSchema } from '@prumo/domain/monitoring';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../../../components/Card';
import FormField from '../../../../components/fields/FormField';
import FormScreen from '../../../../components/FormScreen';
import Evidence from '../../../../forms/Evidence';
import useFeedback from '../../../../hooks/useFeedback';
import useSchemaForm from '../../../../hooks/useSchemaForm';
import { resolveAlert } from '../../../../state/monitoring/alertThunks';
import KindBadge from '../KindBadge';

export default function ResolveAlertScreen({ navigation, route }) {
  const { answer, storeName, isReplaced } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const form = useSchemaForm(resolveAlertSchema, { note: '' });

  async function saveResolution({ note }) {
    await dispatch(resolveAlert(answer, note));
    showToast(t('alerts.resolved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('alerts.resolveTitle')}
      subtitle={storeName}
      form={form}
      submitLabel={t('alerts.markResolved')}
      onSubmit={saveResolution}
    >
      <Card stripe="late">
        <Evidence answer={answer} />
        {isReplaced && <KindBadge kind="replaced" />}
      </Card>
      <FormField form={form} name="note" label={t('alerts.note')} hint={t('alerts.noteHint')} multiline />
    </FormScreen>
  );
}
