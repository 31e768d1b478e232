// A scene is the demo login and the taps that lead from the sign-in to one screen.
import { pressControls, setOnline, waitForText } from '../../tests/support/preview.js';

const MY_TASKS = {
  login: 'staff',
  async openScreen(page) {
    await pressControls(page, /^Temperaturas.*Atrasad/);
    await setOnline(page, false);
    await pressControls(page, '3', 'Fotografar', 'Tirar foto', 'Confirmar');
    await waitForText(page, /^Tarefa 2 de/);
    await pressControls(page, 'Voltar');
  },
};

const NUMBER_TASK = {
  login: 'staff',
  async openScreen(page) {
    await pressControls(page, /^Temperaturas.*Atrasad/, '3', 'Fotografar', 'Tirar foto', 'Confirmar');
    await waitForText(page, /^Tarefa 2 de/);
    await pressControls(page, '3', 'Confirmar');
    await waitForText(page, /^Tarefa 3 de/);
    await pressControls(page, '1', 'Confirmar');
    await waitForText(page, /^Tarefa 4 de/);
    await pressControls(page, '1', '2', 'Vírgula', '5', 'Trocar o sinal');
  },
};

const DASHBOARD = { login: 'owner', openScreen: (page) => pressControls(page, 'Todas as lojas') };

const RUN_DETAIL = {
  login: 'owner',
  colorScheme: 'dark',
  async openScreen(page) {
    await pressControls(page, 'Centro', 'Mais', 'Alertas');
    await page
      .getByRole('button', { name: /^Geladeira de carnes/ })
      .first()
      .click();
  },
};

const LABELS = {
  login: 'staff',
  async openScreen(page) {
    const productNames = ['Pão de queijo', 'Pão de queijo', 'Molho de tomate', 'Molho de tomate', 'Molho de tomate'];
    await pressControls(page, 'Etiquetas', ...productNames.map((name) => `Mais uma: ${name}`));
  },
};

const HISTORY = { login: 'owner', openScreen: (page) => pressControls(page, 'Todas as lojas', 'Histórico') };

const SHOPPING_LIST = {
  login: 'manager',
  openScreen: (page) => pressControls(page, 'Centro', 'Estoque', 'Compras', /A pedir/),
};

const INCOME_STATEMENT = {
  login: 'owner',
  openScreen: (page) => pressControls(page, 'Centro', 'Finanças', 'Resultado (DRE)'),
};

export const SCENES_BY_FILE_NAME = {
  'checklists.png': [MY_TASKS, NUMBER_TASK, DASHBOARD, RUN_DETAIL],
  'operations.png': [LABELS, HISTORY, SHOPPING_LIST, INCOME_STATEMENT],
};
