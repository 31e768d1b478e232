import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import DateTimeField from '../../../../components/fields/DateTimeField';
import FormField from '../../../../components/fields/FormField';
import SwitchField from '../../../../components/fields/SwitchField';

/** The fields of the routine form that most routines leave as they are. */
export default function RoutineOptions({ form }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen)
    return (
      <Button
        variant="text"
        isCompact
        icon="chevron-down"
        label={t('routines.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
    );

  return (
    <>
      <FormField form={form} name="startDate" component={DateTimeField} label={t('routines.startDate')} />
      <FormField
        form={form}
        name="allowStoreTimes"
        component={SwitchField}
        label={t('routines.allowStoreTimes')}
        hint={t('routines.allowStoreTimesHint')}
      />
    </>
  );
}
