import { expect } from '@playwright/test';

import { API_URL, MARKETPLACE_URL } from './stack';

export default async function waitForServers() {
  for (const url of [API_URL, MARKETPLACE_URL]) {
    await expect(async () => expect((await fetch(`${url}/health`)).ok).toBe(true)).toPass({ timeout: 120_000 });
  }
}
