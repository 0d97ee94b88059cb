import { randomUUID } from 'node:crypto';
import type { DesignPage, SignedIn, User } from '@planner/plan/api';
import { type Design, type DesignStart, newDesign } from '@planner/plan/model';
import type { Page } from '@playwright/test';

export const PASSWORD = 'a long password';
export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** A registered user, and the API as that user. */
export class Account {
  private constructor(
    readonly serverUrl: string,
    readonly token: string,
    readonly user: User,
  ) {}

  static async register(serverUrl: string, email = newEmail()): Promise<Account> {
    const { token, user } = await ask<SignedIn>(`${serverUrl}/auth/register`, 'POST', { email, password: PASSWORD });
    return new Account(serverUrl, token, user);
  }

  /** Throws unless the answer is a success. */
  call<T>(method: string, path: string, body?: unknown): Promise<T> {
    return ask<T>(this.serverUrl + path, method, body, { Authorization: `Bearer ${this.token}` });
  }

  /** Stores a new design on the server. */
  seed(start: Partial<DesignStart> = {}): Promise<Design> {
    const design = newDesign({ ownerId: this.user.id, name: 'Flat', units: 'metric', ...start });
    return this.call('PUT', `/designs/${design.id}`, design);
  }

  design(id: string): Promise<Design> {
    return this.call('GET', `/designs/${id}`);
  }

  /** The first page of what the server has, without the deleted ones. */
  async designIds(): Promise<string[]> {
    const { designs } = await this.call<DesignPage>('GET', '/designs');
    return designs.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
  }

  /** Throws if one is deleted meanwhile. */
  async designs(): Promise<Design[]> {
    return Promise.all((await this.designIds()).map((id) => this.design(id)));
  }

  /** The browser gets a sign-in of its own, so that signing out there leaves `call` working. */
  async signInOn(page: Page): Promise<void> {
    const credentials = { email: this.user.email, password: PASSWORD };
    const session = await ask<SignedIn>(`${this.serverUrl}/auth/login`, 'POST', credentials);
    await page.goto(`${this.serverUrl}/health`);
    await page.evaluate((text) => localStorage.setItem('planner.session', text), JSON.stringify(session));
  }

  /** Starts the app on Designs, signed in without the form. */
  async openApp(page: Page): Promise<void> {
    await this.signInOn(page);
    await page.goto(this.serverUrl);
    await page.getByRole('heading', { name: 'Designs', exact: true }).waitFor();
  }

  /** Seeds a design, starts the app, and opens that design in the Editor. */
  async openEditor(page: Page, start: Partial<DesignStart> = {}): Promise<Design> {
    const design = await this.seed(start);
    await this.openApp(page);
    await cardOf(page, design.name).tap();
    return design;
  }
}

async function ask<T>(url: string, method: string, body?: unknown, headers = {}): Promise<T> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
/** A design's card is a button that bears its name. */
export const cardOf = button;

/** Signs in or registers through the form, which must be showing. */
export async function fillInSignIn(page: Page, email: string, { password = PASSWORD, isNew = false } = {}) {
  await page.getByRole('radio', { name: isNew ? 'Register' : 'Sign in' }).tap();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: isNew ? 'Create account' : 'Sign in', exact: true }).tap();
}

/** From Designs to the Editor, through the New plan sheet. */
export async function createPlan(page: Page, name: string, units: 'Metric' | 'Imperial' = 'Metric') {
  await page.getByRole('button', { name: 'New plan' }).tap();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('radio', { name: units }).tap();
  await page.getByRole('button', { name: 'Create plan' }).tap();
}
