import type { Routes } from '../services';

export const unlistedRoutes: Routes = async () => {};
