/** Starts the real server, worker and AI on an empty database, with the fake marketplace and a build of the preview. */
import { rmSync } from 'node:fs';
import path from 'node:path';

import express from 'express';

import {
  getDataDirectory,
  getServerCommands,
  prepareDatabase,
  ROOT_DIRECTORY,
  runStep,
  superviseCommands,
} from '../../dev/stack/stack';
import { stack } from './stack';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

rmSync(getDataDirectory(stack), { recursive: true, force: true });
prepareDatabase(stack, '--reset');
runStep(stack, 'npm run --workspace dev export:web');
superviseCommands(stack, getServerCommands(stack));

express()
  .use(express.static(PREVIEW_DIRECTORY))
  .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
  .listen(stack.ports.app, stack.host)
  .unref();
