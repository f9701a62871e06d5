import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type { Device } from '../../device/device';
import { persisted } from '../persisted';
import { directionsSlice, type DirectionsState } from './directions.slice';
import { plansSlice, type PlansState } from './plans.slice';
import { syncSlice, type SyncState } from './sync.slice';

export interface PlanState {
  saved: PlansState;
  directions: DirectionsState;
  sync: SyncState;
}

export const createPlanReducer = ({ storage }: Device): Reducer<PlanState> =>
  combineReducers({
    saved: persisted('plans', storage, plansSlice.reducer),
    directions: persisted('directions', storage, directionsSlice.reducer, { whitelist: ['app'] }),
    sync: syncSlice.reducer,
  });

export { openDirections } from './directions.thunks';
export * from './marks.thunks';
export { optimizeRoute, selectIsOptimizeLocked } from './optimize.thunks';
export { listenForPlan } from './plan.listeners';
export * from './plan.selectors';
export { dismissRefusal } from './queue.thunks';
export * from './route.thunks';
export { selectSyncError, selectSyncRunning } from './sync.slice';
export { describeRefusal, syncPlan } from './sync.thunks';
