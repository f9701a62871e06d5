import type { Routes } from '../services';

export const sharingRoutes: Routes = async () => {};
