import type { Routes } from '../services';

export const communityRoutes: Routes = async () => {};
