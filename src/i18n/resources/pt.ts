import accounts from '../locales/pt/accounts.json';
import alerts from '../locales/pt/alerts.json';
import assistant from '../locales/pt/assistant.json';
import auth from '../locales/pt/auth.json';
import banks from '../locales/pt/banks.json';
import budgets from '../locales/pt/budgets.json';
import business from '../locales/pt/business.json';
import calendar from '../locales/pt/calendar.json';
import categories from '../locales/pt/categories.json';
import common from '../locales/pt/common.json';
import finance from '../locales/pt/finance.json';
import goals from '../locales/pt/goals.json';
import home from '../locales/pt/home.json';
import menu from '../locales/pt/menu.json';
import money from '../locales/pt/money.json';
import plans from '../locales/pt/plans.json';
import projection from '../locales/pt/projection.json';
import settings from '../locales/pt/settings.json';
import spending from '../locales/pt/spending.json';
import statements from '../locales/pt/statements.json';
import sync from '../locales/pt/sync.json';
import transactions from '../locales/pt/transactions.json';
import voice from '../locales/pt/voice.json';

export const pt = {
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
