import { getShelfLifeMinutes, listStorageChoices, splitShelfLife } from '@prumo/domain/products';

/** Formats `shelfLifeMinutes` as "3 dias" or "4 horas", and 0 as no shelf life. */
export function formatShelfLife(t, shelfLifeMinutes) {
  if (!shelfLifeMinutes) return t('shelfLife.none');
  const { count, unit } = splitShelfLife(shelfLifeMinutes);
  return t(`shelfLife.${unit}`, { count });
}

export function formatStorageMethod(t, storageMethod) {
  return t(storageMethod ? `storageMethods.${storageMethod}` : 'shelfLife.noStorageMethod');
}

/** Names the shelf life of `storageMethod`, which can be null. */
export function getShelfLifeLabel(t, storageMethod) {
  return storageMethod ? formatStorageMethod(t, storageMethod) : t('shelfLife.label');
}

/** Lists the shelf lives of `product` on one line, the default first. */
export function describeShelfLives(t, product) {
  const { defaultStorageMethod } = product;
  if (!getShelfLifeMinutes(product, defaultStorageMethod)) return t('shelfLife.none');
  return [...new Set([defaultStorageMethod, ...listStorageChoices(product)])]
    .map((method) => `${getShelfLifeLabel(t, method)}: ${formatShelfLife(t, getShelfLifeMinutes(product, method))}`)
    .join(' · ');
}
