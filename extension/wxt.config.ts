import { existsSync } from 'node:fs';

import { defineConfig } from 'wxt';

import { readConfig } from '../src/services/config';

// The extension shares the app's build configuration. As with Expo, the environment overrides the file.
const environmentFile = new URL('../.env', import.meta.url);
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

const { apiUrl, marketplace } = readConfig();

const inlinedVariables = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .map(([name, value]): [string, string] => [`process.env.${name}`, JSON.stringify(value)]);

export default defineConfig({
  srcDir: 'src',
  outDir: process.env.EXTENSION_OUTPUT_DIRECTORY ?? '.output',
  imports: false,
  manifest: {
    name: 'Hemlist',
    description: '__MSG_description__',
    default_locale: 'en',
    permissions: ['storage'],
    host_permissions: [`${apiUrl}/*`, `${marketplace.origin}/*`],
  },
  vite: () => ({
    define: Object.fromEntries(inlinedVariables),
    // TanStack Query's "use client" directives matter only to server rendering.
    build: { rolldownOptions: { checks: { moduleLevelDirective: false } } },
  }),
});
