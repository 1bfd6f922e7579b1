import { EMULATOR_ENVIRONMENT } from '../../dev/stack/addresses';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
