import { toFailure } from '../../services/failure.service';
import type { Notice } from '../../services/notice.service';
import { useAppDispatch } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';

type NotifyResult = (
  mutation: { unwrap(): Promise<unknown> },
  successNotice?: Notice,
) => Promise<void>;

/** For a mutation without a form: shows its error, or `successNotice`, as a notice. */
export const useMutationNotice = (): NotifyResult => {
  const dispatch = useAppDispatch();
  return async (mutation, successNotice) => {
    try {
      await mutation.unwrap();
      if (successNotice) {
        dispatch(showNotice(successNotice.text, successNotice.action));
      }
    } catch (error) {
      dispatch(showNotice(toFailure(error).message));
    }
  };
};
