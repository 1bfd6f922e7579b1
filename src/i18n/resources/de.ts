import accounts from '../locales/de/accounts.json';
import alerts from '../locales/de/alerts.json';
import assistant from '../locales/de/assistant.json';
import auth from '../locales/de/auth.json';
import banks from '../locales/de/banks.json';
import budgets from '../locales/de/budgets.json';
import business from '../locales/de/business.json';
import calendar from '../locales/de/calendar.json';
import categories from '../locales/de/categories.json';
import common from '../locales/de/common.json';
import finance from '../locales/de/finance.json';
import goals from '../locales/de/goals.json';
import home from '../locales/de/home.json';
import menu from '../locales/de/menu.json';
import money from '../locales/de/money.json';
import plans from '../locales/de/plans.json';
import projection from '../locales/de/projection.json';
import settings from '../locales/de/settings.json';
import spending from '../locales/de/spending.json';
import statements from '../locales/de/statements.json';
import sync from '../locales/de/sync.json';
import transactions from '../locales/de/transactions.json';
import voice from '../locales/de/voice.json';

export const de = {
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
