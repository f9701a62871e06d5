import { accountsRoutes } from './accounts/routes';
import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import { communityRoutes } from './community/routes';
import { eventsRoutes } from './events/routes';
import { geocodingRoutes } from './geocoding/routes';
import { huntsRoutes } from './hunts/routes';
import { importsRoutes } from './imports/routes';
import { photosRoutes } from './photos/routes';
import { planRoutes } from './plan/routes';
import { salesRoutes } from './sales/routes';
import { serviceRoutes } from './service/routes';
import { sharingRoutes } from './sharing/routes';
import { statsRoutes } from './stats/routes';
import { unlistedRoutes } from './unlisted/routes';
import { websiteRoutes } from './website/routes';
import type { Routes } from './services';

export const features: Routes[] = [
  serviceRoutes,
  authRoutes,
  accountsRoutes,
  salesRoutes,
  photosRoutes,
  statsRoutes,
  planRoutes,
  billingRoutes,
  communityRoutes,
  geocodingRoutes,
  importsRoutes,
  eventsRoutes,
  sharingRoutes,
  huntsRoutes,
  unlistedRoutes,
  websiteRoutes,
];
