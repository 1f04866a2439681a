import type { Response } from 'express';
import type { ReactElement, ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { BASE_PATH, LOGIN_PATH, MARKETPLACE_NAME } from '../constants';
import type { Shop } from '../model';

/** Absolute, because React moves icon and preload links above `<base>`. */
const LOGO_PATH = `${BASE_PATH}/assets/logo.svg`;

function Layout({ title, shop, children }: { title: string; shop?: Shop; children: ReactNode }): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} | ${MARKETPLACE_NAME}`}</title>
        <base href={`${BASE_PATH}/`} />
        <link rel="icon" href={LOGO_PATH} />
        <link rel="stylesheet" href="assets/site.css" />
        <link rel="stylesheet" href="assets/controls.css" />
      </head>
      <body>
        <header>
          <a className="logo" href=".">
            <img src={LOGO_PATH} alt="" />
            {MARKETPLACE_NAME}
          </a>
          {shop ? (
            <nav>
              <a href=".">My stall</a>
              <a href="drafts">Drafts</a>
              <a className="button" href="items/new">
                Sell
              </a>
            </nav>
          ) : (
            <nav>
              <a href={BASE_PATH + LOGIN_PATH}>Members</a>
            </nav>
          )}
        </header>
        <main>{children}</main>
        <footer>
          <span>{MARKETPLACE_NAME} is a fictional marketplace.</span>
          <a href="control">Controls</a>
          {shop && (
            <form method="post" action="logout">
              <button className="link">Log out</button>
            </form>
          )}
        </footer>
      </body>
    </html>
  );
}

/** `shop` is the signed-in member's. */
export function sendHtmlPage(response: Response, title: string, shop: Shop | undefined, content: ReactNode): void {
  const page = (
    <Layout title={title} shop={shop}>
      {content}
    </Layout>
  );
  response.set('Cache-Control', 'no-store').send(`<!doctype html>${renderToStaticMarkup(page)}`);
}
