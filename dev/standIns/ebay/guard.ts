import type { RequestHandler, Response } from 'express';
import type { Grants } from '../grants';
import { bearerOf } from '../support';
import { SITES } from './marketplace';

export const refuse = (response: Response, status: number, errorId: number, message: string) =>
  response.status(status).json({ errors: [{ errorId, message }] });

/** Checks a REST call's token, scope and language, and notes the seller in `response.locals.user`. */
export function guard(grants: Grants, scope = ''): RequestHandler<Record<string, string>> {
  return (request, response, next) => {
    const grant = grants.redeem(bearerOf(request), 'access', 'app');
    const site = SITES[request.get('x-ebay-c-marketplace-id') ?? 'EBAY_US'];
    if (!grant) return refuse(response, 401, 1001, 'Invalid access token');
    if (!grant.scope.split(' ').includes(`https://api.ebay.com/oauth/api_scope${scope}`))
      return refuse(response, 403, 1100, 'Access denied');
    if (request.get('accept-language') !== site?.language)
      return refuse(response, 400, 25709, 'Invalid value for header Accept-Language');
    Object.assign(response.locals, { user: grant.user, currency: site?.currency });
    next();
  };
}
