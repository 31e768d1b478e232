import { splitShelfLife } from '@prumo/domain/products';

/** Formats `shelfLifeMinutes` as "3 dias" or "4 horas", and 0 as no shelf life. */
export default function formatShelfLife(t, shelfLifeMinutes) {
  if (!shelfLifeMinutes) return t('shelfLife.none');
  const { count, unit } = splitShelfLife(shelfLifeMinutes);
  return t(`shelfLife.${unit}`, { count });
}
