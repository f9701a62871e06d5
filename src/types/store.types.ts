import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { Device } from '../device/device';
import type { NoticeBoard } from '../services/notice.service';
import type { RootState } from '../store/rootReducer';

export type { RootState };

/** The extra argument of thunks and listeners. */
export interface Services {
  device: Device;
  http: AxiosInstance;
  notices: NoticeBoard;
  /** Resolves once the persisted state is written. */
  flush(): Promise<void>;
  /** Resolves as soon as the state passes the test. */
  until(test: (state: RootState) => boolean): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;
