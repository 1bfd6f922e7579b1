import accounts from '../locales/en/accounts.json';
import alerts from '../locales/en/alerts.json';
import assistant from '../locales/en/assistant.json';
import auth from '../locales/en/auth.json';
import banks from '../locales/en/banks.json';
import budgets from '../locales/en/budgets.json';
import business from '../locales/en/business.json';
import calendar from '../locales/en/calendar.json';
import categories from '../locales/en/categories.json';
import common from '../locales/en/common.json';
import finance from '../locales/en/finance.json';
import goals from '../locales/en/goals.json';
import home from '../locales/en/home.json';
import menu from '../locales/en/menu.json';
import money from '../locales/en/money.json';
import plans from '../locales/en/plans.json';
import projection from '../locales/en/projection.json';
import settings from '../locales/en/settings.json';
import spending from '../locales/en/spending.json';
import statements from '../locales/en/statements.json';
import sync from '../locales/en/sync.json';
import transactions from '../locales/en/transactions.json';
import voice from '../locales/en/voice.json';

export const en = {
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
