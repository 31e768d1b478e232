import { KITCHEN_ROLES } from '@prumo/domain/access';
import { copyTasks, STARTER_TEMPLATES } from '@prumo/domain/checklists';
import { matchesSearch, sortByName } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import SearchField, { MIN_SEARCHABLE_COUNT } from '../../../components/fields/SearchField';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import SectionTitle from '../../../components/SectionTitle';
import Sheet from '../../../components/Sheet';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectTemplates } from '../../../state/checklists/selectors';
import TemplateCard from './TemplateCard';

export default function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  const { crypto } = useAdapters();
  const store = useActiveStore();
  const list = useSyncedList(useSelector((state) => selectTemplates(state, store.companyId)));
  const [query, setQuery] = useState('');
  const [isChoosingStarter, setIsChoosingStarter] = useState(false);

  function openDraft({ name, tasks, allowUnscheduled = false, unscheduledRoles = KITCHEN_ROLES, isScored = false }) {
    const draft = { name, allowUnscheduled, unscheduledRoles, isScored, tasks: copyTasks(tasks, crypto.createUuid) };
    setIsChoosingStarter(false);
    navigation.navigate('TemplateForm', { draft });
  }

  function openScores({ id: templateId, name: title }) {
    const { id: storeId, name: storeName, companyId, timezone } = store;
    navigation.navigate('Scores', { templateId, title, companyId, storeId, storeName, timezone });
  }

  return (
    <Screen
      title={t('templates.title')}
      subtitle={store.companyName}
      mainAction={<Button icon="plus" label={t('templates.add')} onPress={() => setIsChoosingStarter(true)} />}
    >
      <CardList
        list={list}
        items={sortByName(list.records).filter((template) => matchesSearch(template.name, query))}
        header={
          (query !== '' || list.records.length >= MIN_SEARCHABLE_COUNT) && (
            <SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />
          )
        }
        renderItem={(template) => (
          <TemplateCard
            template={template}
            onEdit={() => navigation.navigate('TemplateForm', { template })}
            onSchedule={() => navigation.navigate('RoutineForm', { templateId: template.id })}
            onOpenScores={() => openScores(template)}
            onDuplicate={() => openDraft({ ...template, name: t('templates.copyName', { name: template.name }) })}
          />
        )}
        emptyState={
          query ? (
            <EmptyState icon="magnify" title={t('common.noResults')} />
          ) : (
            <EmptyState
              icon="clipboard-list-outline"
              title={t('templates.emptyTitle')}
              message={t('templates.emptyMessage')}
            />
          )
        }
      />
      {isChoosingStarter && (
        <Sheet title={t('templates.new')} onClose={() => setIsChoosingStarter(false)}>
          <ListRow
            icon="file-outline"
            title={t('templates.blank')}
            onPress={() => openDraft({ name: '', tasks: [] })}
          />
          <SectionTitle>{t('templates.starters')}</SectionTitle>
          {STARTER_TEMPLATES.map((starter) => (
            <ListRow
              key={starter.name}
              icon="clipboard-text-outline"
              title={starter.name}
              subtitle={t('templates.taskCount', { count: starter.tasks.length })}
              onPress={() => openDraft(starter)}
            />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
