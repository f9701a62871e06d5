import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../types/store.types';

/** Applies a filter and closes its sheet, which stays open when a lock refuses the change. */
export const useFilterChoice = (
  onClose: () => void,
): ((change: AppThunk<Promise<boolean>>) => Promise<void>) => {
  const dispatch = useAppDispatch();
  return async change => {
    if (await dispatch(change)) {
      onClose();
    }
  };
};
