import {
  alertDeliverySchema,
  alertListSchema,
  idParamsSchema,
  newAlertSchema,
  type AlertList,
} from '@saturhaul/domain';
import type { FastifyRequest } from 'fastify';
import { requirePremium, SIGNED_IN } from '../../auth/access';
import type { Routes } from '../../services';
import { addAlert, deleteAlert, readAlerts, setAlertsByEmail } from './alerts';
import { queueAlertMails } from './queue';
import { sendAlertMails } from './send';
import { unsubscribeRoutes } from './unsubscribe';

const ANSWERS_ALERTS = { ...SIGNED_IN, response: { 200: alertListSchema } };

export const alertRoutes: Routes = async (app, { services }) => {
  const listAfter = async (
    request: FastifyRequest,
    change?: (userId: string) => Promise<void>,
  ): Promise<AlertList> => {
    const { id } = requirePremium(request, 'Keyword alerts need Premium.');
    await change?.(id);
    return readAlerts(services, id);
  };

  app.get('/alerts', { schema: ANSWERS_ALERTS }, request => listAfter(request));

  app.post('/alerts', { schema: { ...ANSWERS_ALERTS, body: newAlertSchema } }, request =>
    listAfter(request, userId => addAlert(services, userId, request.body)),
  );

  app.patch('/alerts', { schema: { ...ANSWERS_ALERTS, body: alertDeliverySchema } }, request =>
    listAfter(request, userId => setAlertsByEmail(services, userId, request.body.byEmail)),
  );

  app.delete('/alerts/:id', { schema: { ...ANSWERS_ALERTS, params: idParamsSchema } }, request =>
    listAfter(request, userId => deleteAlert(services, userId, request.params.id)),
  );

  await app.register(unsubscribeRoutes, { services });

  services.jobs.schedule('mail-alerts', '* * * * *', async () => {
    await queueAlertMails(services);
    await sendAlertMails(services);
  });
};
