import { sortByName } from '@prumo/domain/input';
import { canIssueSignInCode, MAX_SIGN_IN_CODE_COUNT } from '@prumo/domain/members';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import StoreFilterChip from '../../../components/StoreFilterChip';
import buildSignInSheetHtml from '../../../exporters/buildSignInSheetHtml';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useFormatters from '../../../hooks/useFormatters';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectMembers } from '../../../state/members/selectors';
import { issueSignInCodes } from '../../../state/members/thunks';
import { selectActiveMembership } from '../../../state/scope/selectors';
import ConnectionNotice from '../ConnectionNotice';
import RowCard from '../RowCard';
import listStoreNames from './listStoreNames';

/** Issues sign-in codes for many members and shares them as one PDF. It starts with those who are not signed in. */
export default function SignInSheetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatters = useFormatters();
  const { sharing } = useAdapters();
  const { timezone } = useActiveStore();
  const stores = useCompanyStores();
  const actor = useSelector(selectActiveMembership);
  const members = useSelector((state) => selectMembers(state, actor.companyId));
  const list = useSyncedList(
    useMemo(() => sortByName(members.filter((member) => canIssueSignInCode(actor, member))), [members, actor]),
  );
  const [storeId, setStoreId] = useState(route.params?.storeId ?? null);
  const [choicesById, setChoicesById] = useState({});

  const isChosen = (member) => choicesById[member.id] ?? member.needsSignInCode;
  const shownMembers = list.records.filter((member) => storeId === null || member.storeIds.includes(storeId));
  const chosenMembers = shownMembers.filter(isChosen);
  const sheetMembers = chosenMembers.slice(0, MAX_SIGN_IN_CODE_COUNT);
  const areAllChosen = chosenMembers.length === shownMembers.length;

  function setChosen(changedMembers, value) {
    setChoicesById((choices) => ({ ...choices, ...Object.fromEntries(changedMembers.map(({ id }) => [id, value])) }));
  }

  async function shareSheet() {
    const { items } = await dispatch(issueSignInCodes(actor.companyId, sheetMembers));
    const people = items.map((member) => ({ ...member, storeNames: listStoreNames(member, stores) }));
    const html = buildSignInSheetHtml({ t, formatters }, people, timezone);
    await sharing.sharePdf({ fileName: `${t('members.sheet.title')}.pdf`, html });
    // Another press would cancel the codes that were just shared.
    setChosen(sheetMembers, false);
  }

  const header = (
    <>
      <ConnectionNotice />
      <AppText variant="caption">{t('members.sheet.explanation')}</AppText>
      {chosenMembers.length > sheetMembers.length && (
        <Banner variant="info" message={t('members.sheet.limit', { limit: MAX_SIGN_IN_CODE_COUNT })} />
      )}
      <ChipRow>
        <StoreFilterChip stores={stores} value={storeId} onChange={setStoreId} />
        <Button
          variant="text"
          isCompact
          label={t(areAllChosen ? 'common.selectNone' : 'common.selectAll')}
          onPress={() => setChosen(shownMembers, !areAllChosen)}
        />
      </ChipRow>
    </>
  );

  return (
    <Screen
      title={t('members.sheet.title')}
      subtitle={actor.companyName}
      mainAction={
        sheetMembers.length > 0 && (
          <Button label={t('members.sheet.share', { count: sheetMembers.length })} onPress={shareSheet} />
        )
      }
    >
      <CardList
        list={list}
        items={shownMembers}
        header={list.records.length > 0 && header}
        renderItem={(member) => (
          <RowCard
            role="checkbox"
            aria-checked={isChosen(member)}
            icon={isChosen(member) ? 'checkbox-marked' : 'checkbox-blank-outline'}
            trailingIcon={null}
            title={member.name}
            subtitle={t(member.needsSignInCode ? 'members.signInCode.needed' : 'members.signInCode.signedIn')}
            onPress={() => setChosen([member], !isChosen(member))}
          />
        )}
        emptyState={
          <EmptyState
            icon="qrcode"
            title={t('members.sheet.emptyTitle')}
            message={t('members.sheet.emptyMessage')}
            actionLabel={t('members.add.title')}
            onAction={() => navigation.navigate('AddMember', { storeId })}
          />
        }
      />
    </Screen>
  );
}
