import type { ApiRequest } from '@driver-alert/contract';
import { useWrite, WRITE_RULES, type Write } from '../../runtime';
import { showFailure, showOutcome } from '../../ui';

/** A write for a button. A toast says that it is done, waits for a connection, or was refused. */
export function useToldWrite<Name extends Write['name']>(name: Name) {
  const { mutateAsync, isPending } = useWrite(name);
  const send = (request: ApiRequest<Name>, done: string) =>
    mutateAsync(request).then(
      (reply) => showOutcome(done, reply),
      (error: unknown) => showFailure(WRITE_RULES[name].failure ?? 'Not saved', error),
    );
  return { send, isPending };
}
