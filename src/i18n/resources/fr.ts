import accounts from '../locales/fr/accounts.json';
import alerts from '../locales/fr/alerts.json';
import assistant from '../locales/fr/assistant.json';
import auth from '../locales/fr/auth.json';
import banks from '../locales/fr/banks.json';
import budgets from '../locales/fr/budgets.json';
import business from '../locales/fr/business.json';
import calendar from '../locales/fr/calendar.json';
import categories from '../locales/fr/categories.json';
import common from '../locales/fr/common.json';
import finance from '../locales/fr/finance.json';
import goals from '../locales/fr/goals.json';
import home from '../locales/fr/home.json';
import menu from '../locales/fr/menu.json';
import money from '../locales/fr/money.json';
import plans from '../locales/fr/plans.json';
import projection from '../locales/fr/projection.json';
import settings from '../locales/fr/settings.json';
import spending from '../locales/fr/spending.json';
import statements from '../locales/fr/statements.json';
import sync from '../locales/fr/sync.json';
import transactions from '../locales/fr/transactions.json';
import voice from '../locales/fr/voice.json';

export const fr = {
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
