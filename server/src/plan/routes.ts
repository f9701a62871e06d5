import type { Routes } from '../services';

export const planRoutes: Routes = async () => {};
