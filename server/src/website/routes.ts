import type { Routes } from '../services';

export const websiteRoutes: Routes = async () => {};
