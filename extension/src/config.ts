import { readConfig } from '../../src/services/config';

export const config = readConfig();
