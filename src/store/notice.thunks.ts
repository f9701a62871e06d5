import type { Notice } from '../services/notice.service';
import type { AppThunk } from '../types/store.types';

export const showNotice =
  (text: string, action?: Notice['action']): AppThunk =>
  (_dispatch, _getState, { notices }) =>
    notices.show({ text, action });
