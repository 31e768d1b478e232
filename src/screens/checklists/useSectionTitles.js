import { useTranslation } from 'react-i18next';

/** Returns a function that puts a `{sectionTitle}` before each of `items` whose task begins another section. */
export default function useSectionTitles() {
  const { t } = useTranslation();
  return function insertSectionTitles(items, getTask = (item) => item) {
    const getSection = (item) => (item && getTask(item).section) ?? null;
    return items.flatMap((item, index) => {
      if (getSection(item) === getSection(items[index - 1])) return item;
      return [{ id: `section/${item.id}`, sectionTitle: getSection(item) ?? t('scores.noSection') }, item];
    });
  };
}
