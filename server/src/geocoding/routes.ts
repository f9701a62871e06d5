import type { Routes } from '../services';

export const geocodingRoutes: Routes = async () => {};
