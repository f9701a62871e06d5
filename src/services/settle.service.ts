import { isTemporary, toFailure } from './failure.service';

/** Whether the server took the call or refused it for good, so that sending it again is no use. */
export const isSettled = (call: Promise<unknown>): Promise<boolean> =>
  call.then(
    () => true,
    error => !isTemporary(toFailure(error)),
  );
