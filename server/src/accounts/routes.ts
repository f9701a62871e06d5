import { userChangeSchema, userSchema } from '@saturhaul/domain';
import { requireUser, SIGNED_IN } from '../auth/access';
import type { Routes } from '../services';
import { deleteAccount } from './deleteAccount';

export const accountsRoutes: Routes = async (app, { services }) => {
  app.get('/me', { schema: { ...SIGNED_IN, response: { 200: userSchema } } }, async request =>
    requireUser(request),
  );

  app.patch(
    '/me',
    { schema: { ...SIGNED_IN, body: userChangeSchema, response: { 200: userSchema } } },
    async request => {
      const user = requireUser(request);
      await services.db.updateTable('users').set(request.body).where('id', '=', user.id).execute();
      return { ...user, ...request.body };
    },
  );

  app.delete('/me', { schema: SIGNED_IN }, async (request, reply) => {
    await deleteAccount(services, requireUser(request).id);
    return reply.status(204).send();
  });
};
