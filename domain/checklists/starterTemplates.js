// Limits follow RDC 216/2004 and São Paulo's CVS 3/2026. Managers can edit them before saving.
import { DEFAULT_EQUIPMENT_LIMITS } from './equipment.js';
import { STARTER_AUDIT } from './starterAudit.js';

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

function buildEquipmentTask(title, equipmentKind, fields) {
  const { min, max } = DEFAULT_EQUIPMENT_LIMITS[equipmentKind];
  return buildTemperatureTask(title, min, max, { equipmentKind, usesEquipmentLimits: true, ...fields });
}

/** Templates for `copyTasks`, which gives their tasks an `id` and an `order`. */
export const STARTER_TEMPLATES = [
  {
    name: 'Abertura da cozinha',
    tasks: [
      buildCheckTask('Equipe uniformizada, de touca e sem adornos'),
      buildCheckTask('Pias de mãos com sabonete e papel-toalha'),
      buildPhotoTask('Bancadas higienizadas'),
      buildEquipmentTask('Geladeira', 'fridge'),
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
      buildEquipmentTask('Freezer', 'freezer'),
      buildCheckTask('Registro de gás fechado', { requirePhoto: true, requireLocation: true }),
    ],
  },
  {
    name: 'Temperaturas',
    tasks: [
      buildEquipmentTask('Geladeira', 'fridge', { requireLocation: true }),
      buildEquipmentTask('Freezer', 'freezer'),
      buildEquipmentTask('Balcão quente', 'hot_counter', { allowSkip: true }),
      buildEquipmentTask('Balcão frio', 'cold_counter', { allowSkip: true }),
    ],
  },
  {
    name: 'Resfriamento de preparos',
    allowUnscheduled: true,
    tasks: [
      buildTemperatureTask('Temperatura no início', 60, null, {
        id: 'start',
        instructions: 'Escreva o nome do preparo na observação. Divida em recipientes rasos e meça no centro.',
      }),
      buildTemperatureTask('Temperatura após 2 horas', null, 10, {
        afterTaskId: 'start',
        delayMinutes: 120,
        instructions: 'Meça no centro do mesmo recipiente, com o termômetro higienizado.',
      }),
      buildCheckTask('Preparo tampado, etiquetado e refrigerado', { afterTaskId: 'start', delayMinutes: 120 }),
    ],
  },
  {
    name: 'Óleo de fritura',
    allowUnscheduled: true,
    tasks: [
      buildTemperatureTask('Temperatura do óleo', null, 180, {
        instructions: 'Meça com o óleo quente, sem encostar o termômetro no fundo ou na resistência.',
      }),
      {
        title: 'Compostos polares',
        evidence: 'number',
        max: 25,
        unit: '%',
        allowSkip: true,
        instructions: 'Use o medidor de óleo. Acima do limite, troque todo o óleo em vez de completar.',
      },
      buildCheckTask('Óleo claro, sem espuma, fumaça ou cheiro alterado'),
      buildCheckTask('Óleo filtrado e sem restos de alimento'),
      buildCheckTask('Óleo usado em recipiente fechado para a coleta', { allowSkip: true }),
    ],
  },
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
  STARTER_AUDIT,
];
