// A self-inspection that follows the chapters of RDC 216/2004. It does not replace the regulation's text.

const TITLES_BY_SECTION = {
  'Instalações e equipamentos': [
    'Piso, paredes e teto íntegros, sem mofo ou goteiras',
    'Portas fecham bem e janelas têm telas inteiras',
    'Ralos sifonados e com grelha que fecha',
    'Lâmpadas da cozinha protegidas contra queda',
    'Banheiros limpos e sem acesso direto à cozinha',
    'Equipamentos e utensílios sem ferrugem ou rachaduras',
  ],
  Higienização: [
    'Bancadas, equipamentos e utensílios limpos',
    'Coifa e caixa de gordura com limpeza em dia',
    'Produtos de limpeza identificados e guardados à parte',
    'Material de limpeza do piso separado do de bancadas',
  ],
  'Pragas, água e lixo': [
    'Nenhum sinal de insetos ou roedores',
    'Comprovante do controle de pragas em dia',
    'Caixa-d’água tampada e limpa nos últimos 6 meses',
    'Gelo feito com água potável e guardado protegido',
    'Lixeiras com tampa que abre sem usar as mãos',
    'Lixo retirado da cozinha e mantido em local fechado',
  ],
  Manipuladores: [
    'Uniformes limpos e usados só no trabalho',
    'Cabelos presos e cobertos por touca',
    'Unhas curtas, sem esmalte e sem adornos',
    'Pia de mãos com sabonete, antisséptico e papel-toalha',
    'Equipe lava as mãos ao trocar de tarefa',
    'Ninguém manipula alimentos com feridas ou sintomas',
  ],
  'Recebimento e estoque': [
    'Temperatura dos perecíveis conferida na entrega',
    'Nenhum produto vencido ou com embalagem danificada',
    'Alimentos fora do chão e afastados da parede',
    'O que vence primeiro é usado primeiro',
    'Produtos abertos com nome, data e validade',
  ],
  Preparo: [
    'Alimentos crus separados dos prontos',
    'Cozimento chega a 70 °C em todo o alimento',
    'Descongelamento na geladeira ou no micro-ondas',
    'Resfriamento de 60 °C a 10 °C em até 2 horas',
    'Óleo de fritura sem fumaça, espuma ou cheiro alterado',
    'Frutas e verduras servidas cruas são higienizadas',
  ],
  'Conservação e exposição': [
    'Preparos refrigerados abaixo de 5 °C, tampados e etiquetados',
    'Pratos quentes acima de 60 °C por no máximo 6 horas',
    'Balcão com proteção contra o contato dos clientes',
    'Quem recebe pagamentos não manipula alimentos',
  ],
  Documentos: [
    'Manual de Boas Práticas e POPs ao alcance da equipe',
    'Registros dos últimos 30 dias disponíveis',
    'Treinamento da equipe e do responsável comprovado',
  ],
};

export const STARTER_AUDIT = {
  name: 'Auditoria RDC 216',
  isScored: true,
  allowUnscheduled: true,
  unscheduledRoles: ['owner', 'manager', 'auditor'],
  tasks: Object.entries(TITLES_BY_SECTION).flatMap(([section, titles]) =>
    titles.map((title) => ({ title, section, evidence: 'check', allowSkip: true })),
  ),
};
