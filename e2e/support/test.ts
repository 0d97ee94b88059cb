import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';
import { Account } from './accounts';
import { PHONE } from './chromium';
import { Fingers } from './fingers';
import { watchGraphics } from './graphics';
import { RunningServer } from './server';

/** Chromium reports failed requests, slow reads from its software renderer, and each GL context that is given back. */
const BROWSER_NOISE = /Failed to load resource|GPU stall due to ReadPixels|loseContext: context lost/;

interface Fixtures {
  serverEnv: Record<string, string>;
  /** This test's own server, with no data. */
  server: RunningServer;
  account: Account;
  /** `page`, signed in as `account` and showing Designs. */
  app: Page;
  fingers: Fingers;
  /** Another phone, with storage of its own, showing Sign-in. */
  newDevice: () => Promise<Page>;
  /** The test fails unless this is empty at its end. */
  consoleProblems: string[];
}

function watchConsole(context: BrowserContext, problems: string[]) {
  context.on('weberror', (event) => problems.push(String(event.error().stack)));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !BROWSER_NOISE.test(message.text())) {
      problems.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, provide) => {
    const server = await new RunningServer(serverEnv).start();
    await provide(server);
    await server.remove();
  },

  account: async ({ server }, provide) => provide(await Account.register(server.url)),

  app: async ({ page, account }, provide) => {
    await account.openApp(page);
    await provide(page);
  },

  fingers: async ({ page }, provide) => provide(await Fingers.on(page)),

  newDevice: async ({ browser, server, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext(PHONE);
      contexts.push(context);
      watchConsole(context, consoleProblems);
      await watchGraphics(context);
      const page = await context.newPage();
      await page.goto(server.url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      watchConsole(context, problems);
      await watchGraphics(context);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
