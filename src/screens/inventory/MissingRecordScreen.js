import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useActiveStore from '../../hooks/useActiveStore';

/** Shown in place of a detail screen whose record a colleague has deleted. */
export default function MissingRecordScreen({ title, deletedMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  return (
    <Screen title={title} subtitle={store.name}>
      <ScrollContent>
        <EmptyState
          icon="file-remove-outline"
          title={deletedMessage}
          actionLabel={t('common.back')}
          onAction={navigation.goBack}
        />
      </ScrollContent>
    </Screen>
  );
}
