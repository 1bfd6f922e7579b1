import accounts from '../locales/zh/accounts.json';
import alerts from '../locales/zh/alerts.json';
import assistant from '../locales/zh/assistant.json';
import auth from '../locales/zh/auth.json';
import banks from '../locales/zh/banks.json';
import budgets from '../locales/zh/budgets.json';
import business from '../locales/zh/business.json';
import calendar from '../locales/zh/calendar.json';
import categories from '../locales/zh/categories.json';
import common from '../locales/zh/common.json';
import finance from '../locales/zh/finance.json';
import goals from '../locales/zh/goals.json';
import home from '../locales/zh/home.json';
import menu from '../locales/zh/menu.json';
import money from '../locales/zh/money.json';
import plans from '../locales/zh/plans.json';
import projection from '../locales/zh/projection.json';
import settings from '../locales/zh/settings.json';
import spending from '../locales/zh/spending.json';
import statements from '../locales/zh/statements.json';
import sync from '../locales/zh/sync.json';
import transactions from '../locales/zh/transactions.json';
import voice from '../locales/zh/voice.json';

export const zh = {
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
