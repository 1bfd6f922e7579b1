import accounts from '../locales/ja/accounts.json';
import alerts from '../locales/ja/alerts.json';
import assistant from '../locales/ja/assistant.json';
import auth from '../locales/ja/auth.json';
import banks from '../locales/ja/banks.json';
import budgets from '../locales/ja/budgets.json';
import business from '../locales/ja/business.json';
import calendar from '../locales/ja/calendar.json';
import categories from '../locales/ja/categories.json';
import common from '../locales/ja/common.json';
import finance from '../locales/ja/finance.json';
import goals from '../locales/ja/goals.json';
import home from '../locales/ja/home.json';
import menu from '../locales/ja/menu.json';
import money from '../locales/ja/money.json';
import plans from '../locales/ja/plans.json';
import projection from '../locales/ja/projection.json';
import settings from '../locales/ja/settings.json';
import spending from '../locales/ja/spending.json';
import statements from '../locales/ja/statements.json';
import sync from '../locales/ja/sync.json';
import transactions from '../locales/ja/transactions.json';
import voice from '../locales/ja/voice.json';

export const ja = {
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
