import type { Routes } from '../services';

export const importsRoutes: Routes = async () => {};
