import accounts from '../locales/it/accounts.json';
import alerts from '../locales/it/alerts.json';
import assistant from '../locales/it/assistant.json';
import auth from '../locales/it/auth.json';
import banks from '../locales/it/banks.json';
import budgets from '../locales/it/budgets.json';
import business from '../locales/it/business.json';
import calendar from '../locales/it/calendar.json';
import categories from '../locales/it/categories.json';
import common from '../locales/it/common.json';
import finance from '../locales/it/finance.json';
import goals from '../locales/it/goals.json';
import home from '../locales/it/home.json';
import menu from '../locales/it/menu.json';
import money from '../locales/it/money.json';
import plans from '../locales/it/plans.json';
import projection from '../locales/it/projection.json';
import settings from '../locales/it/settings.json';
import spending from '../locales/it/spending.json';
import statements from '../locales/it/statements.json';
import sync from '../locales/it/sync.json';
import transactions from '../locales/it/transactions.json';
import voice from '../locales/it/voice.json';

export const it = {
  accounts,
  alerts,
  assistant,
  auth,
  banks,
  budgets,
  business,
  calendar,
  categories,
  common,
  finance,
  goals,
  home,
  menu,
  money,
  plans,
  projection,
  settings,
  spending,
  statements,
  sync,
  transactions,
  voice,
};
