import { delay } from 'es-toolkit';
import { Router } from 'express';
import { jsonOf } from './support';

const REQUESTS_KEPT = 5000;

export interface FaultRule {
  /** A regular expression, tried on the request's method, address, headers and text body. */
  match: string;
  /** How many requests it applies to; without it, all. */
  times?: number;
  delayMs?: number;
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
  /** The request is carried out, and its reply is lost. */
  loseReply?: boolean;
}

/** Lets a test make any stand-in slow or broken, and see what it was asked. A rule replaces one with the same `match`. */
export function faults(): Router {
  const rules = new Map<string, FaultRule>();
  const requests: { at: number; text: string }[] = [];

  return Router()
    .post('/faults', (request, response) => {
      const rule = jsonOf<FaultRule>(request);
      rules.set(rule.match, rule);
      response.end();
    })
    .get('/requests', ({ query }, response) =>
      response.json(requests.filter(({ text }) => new RegExp(String(query.match), 's').test(text))),
    )
    .use(async (request, response, next) => {
      const body = request.is(['image/*', 'multipart']) ? '' : String(request.body ?? '');
      const text = `${request.method} ${request.url} ${JSON.stringify(request.headers)} ${body}`;
      if (requests.push({ at: Date.now(), text }) > REQUESTS_KEPT) requests.shift();

      const rule = [...rules.values()].findLast(
        ({ match, times }) => times !== 0 && new RegExp(match, 's').test(text),
      );
      if (rule?.times) rule.times -= 1;
      if (rule?.delayMs) await delay(rule.delayMs);
      if (rule?.loseReply) request.socket.destroy();
      if (rule?.status)
        response
          .status(rule.status)
          .set(rule.headers ?? {})
          .send(rule.body);
      else next();
    });
}
