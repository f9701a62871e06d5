import type { Routes } from '../services';

export const huntsRoutes: Routes = async () => {};
