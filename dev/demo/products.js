import { MINUTES_PER_UNIT } from '@prumo/domain/products';

const { days: DAY, hours: HOUR } = MINUTES_PER_UNIT;

/** Bought items: name, unit, shelf life in days once opened, minStock, targetStock, category, typical priceCents. */
const INGREDIENT_ROWS = [
  ['Alface crespa', 'un', 3, 10, 30, 'produce', 349],
  ['Alho descascado', 'kg', 7, 1, 3, 'produce', 2890],
  ['Cebola', 'kg', 0, 8, 20, 'produce', 549],
  ['Limão tahiti', 'kg', 0, 4, 10, 'produce', 620],
  ['Tomate italiano', 'kg', 5, 10, 25, 'produce', 890],
  ['Carne-seca', 'kg', 10, 3, 8, 'meat', 5490],
  ['Peito de frango', 'kg', 2, 12, 30, 'meat', 1990],
  ['Picanha', 'kg', 3, 6, 15, 'meat', 7990],
  ['Arroz agulhinha', 'kg', 0, 20, 60, 'grocery', 579],
  ['Feijão preto', 'kg', 0, 10, 30, 'grocery', 799],
  ['Leite integral', 'L', 2, 12, 36, 'grocery', 519],
  ['Óleo de soja', 'L', 30, 9, 27, 'grocery', 829],
  ['Polvilho azedo', 'kg', 30, 4, 12, 'grocery', 1240],
  ['Queijo muçarela', 'kg', 5, 4, 12, 'grocery', 4290],
  ['Azeite de dendê', 'L', 60, 1, 3, 'specialty', 3200],
];

const GROUP_NAMES = { produce: 'Hortifrúti', meat: 'Carnes', grocery: 'Mercearia', specialty: 'Mercearia' };

export const DEMO_INGREDIENTS = INGREDIENT_ROWS.map(
  ([name, unit, dayCount, minStock, targetStock, category, priceCents]) => ({
    fields: { name, unit, groupName: GROUP_NAMES[category], shelfLifeMinutes: dayCount * DAY, minStock, targetStock },
    category,
    priceCents,
  }),
);

/** Made in the kitchen, so they have no target and are never ordered. */
export const DEMO_PREPARATIONS = [
  ['Molho de tomate', 'L', 3 * DAY, { chilled: 3 * DAY, frozen: 30 * DAY }],
  ['Pão de queijo', 'kg', 30 * DAY, { frozen: 30 * DAY, thawing: 12 * HOUR, room: 4 * HOUR }],
  ['Feijão cozido', 'kg', 3 * DAY, { chilled: 3 * DAY, frozen: 30 * DAY, thawing: DAY }],
  ['Frango desfiado', 'kg', 3 * DAY, { chilled: 3 * DAY, frozen: 60 * DAY, thawing: 2 * DAY }],
  ['Vinagrete', 'kg', 12 * HOUR, { chilled: 12 * HOUR }],
  ['Farofa da casa', 'kg', 2 * DAY, {}],
].map(([name, unit, shelfLifeMinutes, storageShelfLives]) => ({
  name,
  unit,
  groupName: 'Preparos',
  shelfLifeMinutes,
  storageShelfLives,
  minStock: 0,
  targetStock: 0,
}));
