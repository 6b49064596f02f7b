import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { CALLS, type CallName, type CallReply, type CallRequest } from '../../../src/types/calls';
import { Fault, reasonOf, type FaultReason } from '../../../src/types/fault';

export interface Caller {
  uid: string;
  signedInAt: number;
}

type Handler<N extends CallName, Who> = (request: CallRequest<N>, who: Who) => Promise<CallReply<N>>;
export type OwnerHandler<N extends CallName> = Handler<N, Caller>;
export type Endpoint = Parameters<typeof onRequest>[0];

const CODES: Partial<Record<FaultReason, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  invalid: 'invalid-argument',
  allowance: 'resource-exhausted',
  too_often: 'resource-exhausted',
  unexpected: 'internal',
};

/** A library's error can quote a URL, a header or a body, so only its kind and place are logged. */
export function logFailure(where: string, error: unknown): void {
  if (!(error instanceof Fault)) {
    const { name, stack = '' } = error as Error;
    logger.error(
      `${where}: ${name}`,
      stack
        .split('\n')
        .filter((line) => /^\s+at /.test(line))
        .join('\n'),
    );
  } else if (error.message !== error.reason) {
    logger.warn(`${where}: ${error.message}`);
  }
}

function callable<N extends CallName, Who>(
  name: N,
  identify: (call: CallableRequest) => Who,
  handler: Handler<N, Who>,
  timeoutSeconds = 60,
) {
  return onCall({ timeoutSeconds, memory: '512MiB' }, async (call) => {
    try {
      const who = identify(call);
      const { data } = CALLS[name].request.safeParse(call.data);
      if (!data) throw new Fault('invalid');
      return await handler(data as CallRequest<N>, who);
    } catch (error) {
      logFailure(name, error);
      const reason = reasonOf(error);
      throw new HttpsError(CODES[reason] ?? 'failed-precondition', reason, reason);
    }
  });
}

function provenCaller({ auth }: CallableRequest): Caller {
  if (!auth?.token.email || auth.token.provenEmail !== auth.token.email) throw new Fault('signed_out');
  return { uid: auth.uid, signedInAt: auth.token.auth_time * 1000 };
}

// Google's front end appends the real address; whatever comes before it was written by the caller.
function addressOf({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? '';
}

/** A function for signed-in users who have proved their e-mail address. */
export function ownerCall<N extends CallName>(name: N, handler: OwnerHandler<N>, timeoutSeconds?: number) {
  return callable(name, provenCaller, handler, timeoutSeconds);
}

export function openCall<N extends 'requestCode' | 'verifyCode'>(name: N, handler: Handler<N, string>) {
  return callable(name, addressOf, handler);
}

export function endpoint(handler: Endpoint) {
  return onRequest(async (request, response) => {
    try {
      await handler(request, response);
    } catch (error) {
      logFailure(handler.name, error);
      response.sendStatus(reasonOf(error) === 'not_configured' ? 503 : 500);
    }
  });
}
