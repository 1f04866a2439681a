/** Describes one set of local servers. Development and the end-to-end tests each have their own, and can run together. */
import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { BASE_PATH, LOGIN_PATH, MARKETPLACE_NAME } from '../marketplace/constants';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SAMPLE_PHOTO_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/sample-photos');
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/hemlist';

const RUN_IN_SERVER = 'uv run --directory server';

export interface Stack {
  name: string;
  /** The host name under which clients reach the servers. */
  host: string;
  ports: { api: number; marketplace: number; app: number };
  databaseUrl: string;
}

export function getUrl(stack: Stack, server: keyof Stack['ports']): string {
  return `http://${stack.host}:${stack.ports[server]}${server === 'marketplace' ? BASE_PATH : ''}`;
}

export function getDataDirectory(stack: Stack): string {
  return path.join(ROOT_DIRECTORY, '.cache', stack.name);
}

/** Configures the server, the app and the extension. */
export function getEnvironment(stack: Stack): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: stack.databaseUrl,
    REDIS_KEY_PREFIX: `hemlist-${stack.name}`,
    MEDIA_DIRECTORY: path.join(getDataDirectory(stack), 'media'),
    PUBLIC_URL: getUrl(stack, 'api'),
    PREVIEW_URL: `http://localhost:${stack.ports.app}`,
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: getUrl(stack, 'api'),
    EXPO_PUBLIC_MARKETPLACE_NAME: MARKETPLACE_NAME,
    EXPO_PUBLIC_MARKETPLACE_ORIGIN: getUrl(stack, 'marketplace'),
    EXPO_PUBLIC_MARKETPLACE_LOGIN_PATH: LOGIN_PATH,
    REACT_NATIVE_PACKAGER_HOSTNAME: stack.host,
  };
}

/**
 * Runs a command to its end. If it fails, prints its output and exits with its status.
 * The output is captured because WXT's spinner never stops on a terminal that reports a width of 0.
 */
export function runStep(stack: Stack, command: string): void {
  const { status, stdout, stderr } = spawnSync(command, {
    cwd: ROOT_DIRECTORY,
    env: getEnvironment(stack),
    shell: true,
    encoding: 'utf8',
  });
  if (status === 0) return;
  console.error(`${stdout}${stderr}`.trim());
  process.exit(status ?? 1);
}

export function prepareDatabase(stack: Stack, options = ''): void {
  mkdirSync(getDataDirectory(stack), { recursive: true });
  runStep(stack, `${RUN_IN_SERVER} manage.py prepare_database ${options}`);
}

export function getServerCommands(stack: Stack, uvicornOptions = ''): ConcurrentlyCommandInput[] {
  const celery = `${RUN_IN_SERVER} celery --quiet --app config.celery`;
  const uvicorn = `${RUN_IN_SERVER} uvicorn config.asgi:application --log-level warning --timeout-graceful-shutdown 1`;
  return [
    { name: 'api', command: `${uvicorn} --port ${stack.ports.api} ${uvicornOptions}` },
    { name: 'worker', command: `${celery} worker --concurrency 2 --include dev.worker_signals` },
    { name: 'beat', command: `${celery} beat --schedule ../.cache/${stack.name}/beat-schedule` },
    { name: 'marketplace', command: 'tsx dev/marketplace/main.ts', env: { PORT: stack.ports.marketplace } },
  ];
}

/** Runs the commands until one of them ends or the process is interrupted, and then stops the rest. */
export function superviseCommands(stack: Stack, commands: ConcurrentlyCommandInput[]): void {
  Object.assign(process.env, getEnvironment(stack));
  concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
  }).result.catch(() => {
    process.exitCode = 1;
  });
}
