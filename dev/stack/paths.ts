import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const EMULATOR_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.emulator-data');
export const BANK_STORE_PATH = path.join(ROOT_DIRECTORY, '.local-banks-data');
