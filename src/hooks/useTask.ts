import { useMutation, useQuery } from '@tanstack/react-query';
import type { Call } from '../services/call';
import type { CallInput, CallName } from '../types/calls';
import { sayFailure } from './overlays';
import { useSession } from './useSession';

/** Work that a tap starts. A failure is shown as a passing message. */
export function useTask<Input = void, Result = unknown>(work: (input: Input) => Promise<Result>) {
  return useMutation({ mutationFn: work, onError: sayFailure });
}

export function callQuery<N extends CallName>(call: Call, name: N, request: CallInput<N>) {
  return { queryKey: [name, request], queryFn: () => call(name, request) };
}

/** Reads from a function while the component is shown. */
export function useCall<N extends CallName>(name: N, request: CallInput<N>, enabled = true) {
  return useQuery({ ...callQuery(useSession().call, name, request), enabled });
}
