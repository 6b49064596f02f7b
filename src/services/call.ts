import type { Functions, FunctionsError } from 'firebase/functions';
import { httpsCallable } from 'firebase/functions';
import { CALLS, type CallInput, type CallName, type CallReply } from '../types/calls';
import { Fault, faultReasonSchema } from '../types/fault';

export type Call = <N extends CallName>(name: N, request: CallInput<N>) => Promise<CallReply<N>>;

const TIMEOUTS_MS: Partial<Record<CallName, number>> = {
  lookupCode: 20_000,
  ebayPublish: 130_000,
  deleteAccount: 550_000,
};
const TIMEOUT_MS = 45_000;

// The functions give every failure a reason, so a bare `internal` is the SDK's word for a failed fetch.
function toFault({ code, details }: FunctionsError): never {
  const named = faultReasonSchema.safeParse(details).data;
  if (named) throw new Fault(named);
  if (code === 'functions/deadline-exceeded') throw new Fault('timeout');
  throw new Fault(code === 'functions/internal' ? 'offline' : 'unexpected', code);
}

export function createCall(functions: Functions): Call {
  return async <N extends CallName>(name: N, request: CallInput<N>) => {
    const { data } = await httpsCallable(functions, name, { timeout: TIMEOUTS_MS[name] ?? TIMEOUT_MS })(
      request,
    ).catch(toFault);
    return CALLS[name].reply.parse(data) as CallReply<N>;
  };
}
