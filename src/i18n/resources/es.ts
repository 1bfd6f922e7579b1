import accounts from '../locales/es/accounts.json';
import alerts from '../locales/es/alerts.json';
import assistant from '../locales/es/assistant.json';
import auth from '../locales/es/auth.json';
import banks from '../locales/es/banks.json';
import budgets from '../locales/es/budgets.json';
import business from '../locales/es/business.json';
import calendar from '../locales/es/calendar.json';
import categories from '../locales/es/categories.json';
import common from '../locales/es/common.json';
import finance from '../locales/es/finance.json';
import goals from '../locales/es/goals.json';
import home from '../locales/es/home.json';
import menu from '../locales/es/menu.json';
import money from '../locales/es/money.json';
import plans from '../locales/es/plans.json';
import projection from '../locales/es/projection.json';
import settings from '../locales/es/settings.json';
import spending from '../locales/es/spending.json';
import statements from '../locales/es/statements.json';
import sync from '../locales/es/sync.json';
import transactions from '../locales/es/transactions.json';
import voice from '../locales/es/voice.json';

export const es = {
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
