import { MEMBER_ROLES } from '@prumo/domain/access';
import { matchesSearch, sortByName } from '@prumo/domain/input';
import { canManageMember, canRestoreMember } from '@prumo/domain/members';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import Screen from '../../../components/Screen';
import StoreFilterChip from '../../../components/StoreFilterChip';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useNow from '../../../hooks/useNow';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectMembers } from '../../../state/members/selectors';
import { selectActiveMembership } from '../../../state/scope/selectors';
import { buildSection } from '../../../utils/listSections';
import MemberActionsSheet from './MemberActionsSheet';
import MemberCard from './MemberCard';
import RemovedMemberCard from './RemovedMemberCard';

const SECTIONS = ['invited', ...MEMBER_ROLES, 'removed'];

const getSection = (member) => (member.status === 'active' ? member.role : member.status);

export default function MembersScreen({ navigation }) {
  const { t } = useTranslation();
  const actor = useSelector(selectActiveMembership);
  const stores = useCompanyStores();
  const list = useSyncedList(useSelector((state) => selectMembers(state, actor.companyId)));
  const now = useNow();
  const [query, setQuery] = useState('');
  const [storeId, setStoreId] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const selectedMember = list.records.find((member) => member.id === selectedId);

  const sortedMembers = useMemo(() => sortByName(list.records), [list.records]);
  const members = sortedMembers
    .filter((member) => member.status !== 'removed' || canRestoreMember(actor, member))
    .filter((member) => storeId === null || member.storeIds.includes(storeId))
    .filter((member) => matchesSearch(`${member.name} ${member.email ?? ''}`, query));
  const items = SECTIONS.flatMap((section) => {
    const sectionMembers = members.filter((member) => getSection(member) === section);
    return buildSection(t(`members.sections.${section}`), sectionMembers);
  });
  const openImport = () => navigation.navigate('Import', { kind: 'members' });

  function renderMember(member) {
    if (member.status === 'removed') return <RemovedMemberCard member={member} stores={stores} />;
    return (
      <MemberCard
        member={member}
        stores={stores}
        now={now}
        isSelf={member.id === actor.id}
        onPress={canManageMember(actor, member) ? () => setSelectedId(member.id) : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('members.title')}
      subtitle={actor.companyName}
      headerActions={[
        { icon: 'file-table-outline', label: t('imports.title'), onPress: openImport },
        {
          icon: 'qrcode',
          label: t('members.sheet.title'),
          onPress: () => navigation.navigate('SignInSheet', { storeId }),
        },
      ]}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('members.add.title')}
          onPress={() => navigation.navigate('AddMember', { storeId })}
        />
      }
      mainAction={
        <Button label={t('members.invite.title')} onPress={() => navigation.navigate('InviteMember', { storeId })} />
      }
    >
      <CardList
        list={list}
        items={items}
        renderItem={renderMember}
        header={
          <>
            <SearchField placeholder={t('members.search')} value={query} onChange={setQuery} />
            {stores.length > 1 && (
              <ChipRow>
                <StoreFilterChip stores={stores} value={storeId} onChange={setStoreId} />
              </ChipRow>
            )}
          </>
        }
        footer={
          list.records.length === 1 && (
            <Button
              variant="secondary"
              icon="file-table-outline"
              label={t('imports.members.title')}
              onPress={openImport}
            />
          )
        }
        emptyState={<EmptyState icon="magnify" title={t('common.noResults')} />}
      />
      {selectedMember && <MemberActionsSheet member={selectedMember} onClose={() => setSelectedId(null)} />}
    </Screen>
  );
}
