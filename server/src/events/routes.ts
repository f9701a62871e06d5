import type { Routes } from '../services';

export const eventsRoutes: Routes = async () => {};
