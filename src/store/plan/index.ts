import type { Reducer } from '@reduxjs/toolkit';
import type { Device } from '../../device/device';
import type { Listen } from '../../types/store.types';

export type PlanState = null;

export const createPlanReducer =
  (_device: Device): Reducer<PlanState> =>
  () =>
    null;

export const listenForPlan = (_listen: Listen): void => {};
