import { actionNoteSchema } from '@prumo/domain/correctiveActions';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import FormField from '../../../components/fields/FormField';
import FormScreen from '../../../components/FormScreen';
import PhotoField from '../../../forms/PhotoField';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { closeAction, commentOnAction, reportActionDone } from '../../../state/correctiveActions/thunks';

const THUNKS_BY_STEP = { comment: commentOnAction, report: reportActionDone, close: closeAction };

/** Route parameters: `action`, and `step`, which is comment, report or close. */
export default function ActionNoteScreen({ navigation, route }) {
  const { action, step } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useSchemaForm(actionNoteSchema, { note: '', photoKey: null });
  const getStepText = (name) => t(`actions.steps.${step}.${name}`);

  async function saveNote(fields) {
    await dispatch(THUNKS_BY_STEP[step](action, fields));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={getStepText('label')}
      subtitle={action.storeName}
      form={form}
      submitLabel={getStepText('submit')}
      onSubmit={saveNote}
    >
      <AppText variant="heading">{action.title}</AppText>
      <FormField form={form} name="note" label={getStepText('note')} hint={getStepText('hint')} multiline />
      <FormField form={form} name="photoKey" component={PhotoField} label={t('actions.photo')} />
    </FormScreen>
  );
}
