import { sortByName } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import NoItemsState from '../NoItemsState';
import SearchableList from '../SearchableList';

function buildGroupOptions(products) {
  const groupNames = [...new Set(products.flatMap((product) => product.groupName ?? []))];
  return sortByName(groupNames.map((name) => ({ name }))).map(({ name }) => ({ value: name, label: name }));
}

/** The products of a count, with a search and a filter by product group. */
export default function CountProductList({ list, header, renderItem }) {
  const { t } = useTranslation();
  const [chosenGroupName, setChosenGroupName] = useState(null);
  const groupOptions = buildGroupOptions(list.records);
  const groupName = groupOptions.find(({ value }) => value === chosenGroupName)?.value ?? null;

  return (
    <SearchableList
      list={list}
      items={groupName === null ? list.records : list.records.filter((product) => product.groupName === groupName)}
      header={
        <>
          {header}
          {groupOptions.length > 0 && (
            <ChipRow
              options={[{ value: null, label: t('count.allGroups') }, ...groupOptions]}
              value={groupName}
              onChange={setChosenGroupName}
            />
          )}
        </>
      }
      renderItem={renderItem}
      emptyState={<NoItemsState />}
    />
  );
}
