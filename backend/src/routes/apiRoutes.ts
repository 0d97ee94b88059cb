import { type Request, type RequestHandler, Router } from 'express';
import { answer, receivePicture, sendPicture } from '@/controllers/handlers';
import { designJson, smallJson as json } from '@/middleware/bodies';
import { requireSignIn } from '@/middleware/requireSignIn';
import type { Services } from '@/services/createServices';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type RouteTable = Record<`${Method} /${string}`, (RequestHandler | RequestHandler[])[]>;

/** Never from the Host header, which would let a stranger choose where a link leads. */
const appUrlFrom =
  (publicUrl?: string) =>
  ({ socket }: Request): string =>
    publicUrl ?? `http://localhost:${socket.localPort}`;

export function openRoutes({ health, limits, accounts, resets, links }: Services, publicUrl?: string): RouteTable {
  const appUrl = appUrlFrom(publicUrl);
  return {
    'GET /health': [answer(200, () => health.check())],
    'POST /auth/register': [json, answer(201, (c) => limits.registration(c.request, () => accounts.register(c.body)))],
    'POST /auth/login': [json, answer(200, (c) => limits.signIn(c.request, () => accounts.signIn(c.body)))],
    'POST /auth/reset': [
      json,
      answer(202, (c) => limits.resetMail(c.request, () => resets.request(c.body, appUrl(c.request)))),
    ],
    'POST /auth/reset/check': [json, answer(200, (c) => limits.resetLink(c.request, () => resets.check(c.body)))],
    'POST /auth/reset/confirm': [json, answer(204, (c) => limits.resetLink(c.request, () => resets.confirm(c.body)))],
    'GET /shared/:id': [answer(200, (c) => links.open(c.id))],
  };
}

export function signedInRoutes(services: Services, publicUrl?: string): RouteTable {
  const { limits, accounts, purge, designs, links, media, billing, ai, gallery } = services;
  const appUrl = appUrlFrom(publicUrl);
  return {
    'POST /auth/logout': [answer(204, (c) => accounts.signOut(c.caller))],
    'GET /me': [answer(200, (c) => accounts.profile(c.caller))],
    'PATCH /me': [json, answer(200, (c) => accounts.setPreferences(c.caller, c.body))],
    'DELETE /account': [
      json,
      answer(204, (c) => limits.accountDeletion(c.caller, () => purge.deleteAccount(c.caller, c.body))),
    ],

    'GET /designs': [answer(200, (c) => designs.page(c.caller, c.query))],
    'GET /designs/:id': [answer(200, (c) => designs.get(c.caller, c.id))],
    'GET /designs/:id/summary': [answer(200, (c) => designs.summary(c.caller, c.id))],
    'PUT /designs/:id': [designJson, answer(200, (c) => designs.save(c.caller, c.id, c.body, c.idempotencyKey))],
    'DELETE /designs/:id': [answer(204, (c) => designs.remove(c.caller, c.id, c.query))],
    'PUT /designs/:id/thumbnail': [json, answer(204, (c) => designs.setThumbnail(c.caller, c.id, c.body))],
    'GET /designs/:id/link': [answer(200, (c) => links.state(c.caller, c.id, appUrl(c.request)))],
    'PUT /designs/:id/link': [answer(200, (c) => links.switchOn(c.caller, c.id, appUrl(c.request)))],
    'DELETE /designs/:id/link': [answer(204, (c) => links.switchOff(c.caller, c.id))],

    'POST /media': [receivePicture(services)],
    'GET /media/:id': [sendPicture(media)],

    'GET /billing': [answer(200, () => ({ testPurchases: billing.takesTestPurchases }))],
    'POST /billing/receipts': [json, answer(200, (c) => billing.redeem(c.caller, c.body))],

    'GET /ai': [answer(200, () => ({ redesigner: ai.redesigner }))],
    'POST /ai/plan-import': [json, answer(200, (c) => ai.importPlan(c.caller, c.body, c.idempotencyKey))],
    'POST /ai/redesign': [json, answer(200, (c) => ai.redesign(c.caller, c.body, c.idempotencyKey))],
    'GET /ai/plan-import/unsaved': [answer(200, (c) => ai.unsavedImport(c.caller))],
    'GET /ai/redesign/unsaved': [answer(200, (c) => ai.unsavedRedesign(c.caller))],

    'GET /designs/:id/redesigns': [answer(200, async (c) => ({ redesigns: await gallery.list(c.caller, c.id) }))],
    'GET /redesigns/:id': [answer(200, (c) => gallery.get(c.caller, c.id))],
    'PATCH /redesigns/:id': [json, answer(200, (c) => gallery.file(c.caller, c.id, c.body))],
    'DELETE /redesigns/:id': [answer(204, (c) => gallery.remove(c.caller, c.id))],
  };
}

const uncached: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function apiRouter(services: Services, publicUrl?: string): Router {
  const router = Router();
  const mount = (routes: RouteTable, ...first: RequestHandler[]): void => {
    for (const [route, handlers] of Object.entries(routes)) {
      const [method, path] = route.split(' ');
      router[method.toLowerCase() as Lowercase<Method>](path, ...first, ...handlers.flat());
    }
  };
  mount(openRoutes(services, publicUrl), uncached);
  // Before any parser, so that no stranger's large body is read.
  mount(signedInRoutes(services, publicUrl), uncached, requireSignIn(services.accounts));
  return router;
}
