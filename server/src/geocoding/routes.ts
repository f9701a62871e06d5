import {
  geocodeQuerySchema,
  geocodeResultSchema,
  latSchema,
  lngSchema,
  numberFromText,
  placeSchema,
  pointSchema,
} from '@saturhaul/domain';
import { z } from 'zod';
import { timeZoneAt } from '../sales/timeZone';
import type { Routes } from '../services';
import { geocode } from './geocode';

const pointQuerySchema = z.object({
  lat: numberFromText(latSchema),
  lng: numberFromText(lngSchema),
});

export const geocodingRoutes: Routes = async (app, { services }) => {
  app.get(
    '/geocode',
    {
      schema: {
        querystring: geocodeQuerySchema.extend(pointQuerySchema.partial().shape),
        response: { 200: geocodeResultSchema },
      },
    },
    async ({ query }) => ({
      places: await geocode(services, query.q, pointSchema.safeParse(query).data),
    }),
  );

  app.get(
    '/time-zone',
    {
      schema: {
        querystring: pointQuerySchema,
        response: { 200: placeSchema.pick({ timeZone: true }) },
      },
    },
    async ({ query }) => ({ timeZone: timeZoneAt(query) }),
  );
};
