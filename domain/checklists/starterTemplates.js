// Limits follow RDC 216/2004 and São Paulo's CVS 3/2026. Managers can edit them before saving.

const buildCheckTask = (title, fields) => ({ title, evidence: 'check', ...fields });
const buildPhotoTask = (title) => ({ title, evidence: 'photo', requireLocation: true });
const buildTemperatureTask = (title, min, max, fields) => ({
  title,
  evidence: 'number',
  min,
  max,
  unit: '°C',
  ...fields,
});

const EQUIPMENT_TASKS = [
  buildTemperatureTask('Geladeira de carnes e preparos', 0, 4, { requirePhoto: true, requireLocation: true }),
  buildTemperatureTask('Geladeira de hortifrúti e sucos', 0, 5),
  buildTemperatureTask('Freezer', null, -18),
  buildTemperatureTask('Geladeira de pescados', 0, 2, { allowSkip: true }),
  buildTemperatureTask('Balcão quente', 60, null, { allowSkip: true }),
  buildTemperatureTask('Balcão frio', null, 10, { allowSkip: true }),
];

/** Templates whose tasks have no `id` or `order` yet. */
export const STARTER_TEMPLATES = [
  {
    name: 'Abertura da cozinha',
    tasks: [
      buildCheckTask('Equipe uniformizada, de touca e sem adornos'),
      buildCheckTask('Pias de mãos com sabonete e papel-toalha'),
      buildPhotoTask('Bancadas higienizadas'),
      buildTemperatureTask('Geladeira principal', 0, 4),
      buildCheckTask('Gás sem cheiro de vazamento'),
      buildCheckTask('Nenhum produto vencido ou sem etiqueta'),
      buildCheckTask('Nenhum sinal de pragas'),
    ],
  },
  {
    name: 'Fechamento da cozinha',
    tasks: [
      buildCheckTask('Sobras tampadas, etiquetadas e refrigeradas'),
      buildPhotoTask('Fogão e chapa limpos'),
      buildPhotoTask('Piso e ralos limpos'),
      buildCheckTask('Lixo retirado e lixeiras lavadas'),
      buildTemperatureTask('Freezer', null, -18),
      buildCheckTask('Registro de gás fechado', { requirePhoto: true, requireLocation: true }),
    ],
  },
  { name: 'Temperaturas da manhã', tasks: EQUIPMENT_TASKS },
  { name: 'Temperaturas da tarde', tasks: EQUIPMENT_TASKS },
  {
    name: 'Recebimento de mercadorias',
    allowUnscheduled: true,
    tasks: [
      buildPhotoTask('Nota fiscal'),
      buildCheckTask('Veículo limpo e entregador uniformizado'),
      buildCheckTask('Embalagens íntegras e dentro da validade'),
      buildTemperatureTask('Temperatura dos refrigerados', null, 4, { allowSkip: true }),
      buildTemperatureTask('Temperatura dos congelados', null, -18, { allowSkip: true }),
    ],
  },
  {
    name: 'Limpeza semanal',
    tasks: [
      buildPhotoTask('Coifa e filtros sem gordura'),
      buildPhotoTask('Interior das geladeiras limpo'),
      buildCheckTask('Prateleiras do estoque limpas e organizadas'),
      buildCheckTask('Paredes, portas e telas limpas'),
      buildCheckTask('Produtos de limpeza longe dos alimentos'),
    ],
  },
];
