import { Router, type Request, type Response } from 'express';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { BASE_PATH, LOGIN_PATH, TEST_LOGIN, TEST_PASSWORD } from '../constants';
import type { SessionStore } from '../sessions';
import { sendHtmlPage } from './Layout';

const SOCIAL_LOGIN_PATH = `${LOGIN_PATH}/social`;

const credentialsSchema = z.object({ login: z.string().trim().min(1), password: z.string().default('') });

function LoginPage({ login, error }: { login: string; error?: string }): ReactElement {
  return (
    <form method="post" action={BASE_PATH + LOGIN_PATH} className="panel narrow">
      <h1>Welcome back</h1>
      {error && <p role="alert">{error}</p>}
      <label>
        Username
        <input name="login" defaultValue={login} autoCapitalize="none" autoComplete="username" required />
      </label>
      <label>
        Password
        <input name="password" type="password" defaultValue={TEST_PASSWORD} autoComplete="current-password" />
      </label>
      <button>Log in</button>
      <button className="secondary" formAction={BASE_PATH + SOCIAL_LOGIN_PATH}>
        Continue with a social account
      </button>
      <p className="hint">
        Test login: <b>{TEST_LOGIN}</b> with <b>{TEST_PASSWORD}</b>. Any other name opens a stall of its own.
      </p>
    </form>
  );
}

/** Recognises an iframe, Android's web view and iOS's, which social sign-in providers all refuse. */
function isEmbeddedBrowser(request: Request): boolean {
  return request.get('Sec-Fetch-Dest') === 'iframe' || /; wv\)|Mobile\/\w+$/.test(request.get('User-Agent') ?? '');
}

function sendLoginPage(response: Response, login: string, error?: string): void {
  sendHtmlPage(response, 'Log in', undefined, <LoginPage login={login} error={error} />);
}

export function createLoginRouter(sessions: SessionStore): Router {
  function completeSignIn(response: Response, login: string): void {
    sessions.signIn(response, login);
    response.redirect(303, BASE_PATH);
  }

  return Router()
    .get(LOGIN_PATH, (request, response) => {
      if (!sessions.findPageShop(request, response)) sessions.setAnonymousCookies(response);
      sendLoginPage(response, TEST_LOGIN);
    })
    .post(LOGIN_PATH, (request, response) => {
      const { login, password } = credentialsSchema.parse(request.body);
      if (password === TEST_PASSWORD) completeSignIn(response, login);
      else sendLoginPage(response, login, 'That username and password do not match.');
    })
    .post(SOCIAL_LOGIN_PATH, (request, response) => {
      const { login } = credentialsSchema.parse(request.body);
      if (isEmbeddedBrowser(request)) sendLoginPage(response, login, 'Social accounts only work in a full browser.');
      else completeSignIn(response, login);
    })
    .post('/logout', (_request, response) => {
      sessions.signOut(response);
      response.redirect(303, BASE_PATH + LOGIN_PATH);
    });
}
