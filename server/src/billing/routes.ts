import { isPremiumAt, storeReceiptSchema, userSchema } from '@saturhaul/domain';
import { z } from 'zod';
import { loadUser } from '../accounts/users';
import { requireUser, SIGNED_IN } from '../auth/access';
import type { Routes } from '../services';
import { readAppleNotification, readAppleReceipt } from './apple/messages';
import { recordAppleNews } from './apple/record';
import { checkGooglePurchase } from './google/check';
import { createPlayApi } from './google/playApi';
import { recheckGooglePurchases } from './google/recheck';
import { receiptInactive, receiptOtherAccount } from './refusals';

const appleNotificationSchema = z.object({ signedPayload: z.string().min(1).max(131_072) });

export const billingRoutes: Routes = async (app, { services }) => {
  const { settings, clock, jobs } = services;
  const play = createPlayApi(services);

  app.post(
    '/billing/receipt',
    { schema: { ...SIGNED_IN, body: storeReceiptSchema, response: { 200: userSchema } } },
    async request => {
      const userId = requireUser(request).id;
      const { store, receipt } = request.body;
      const subscription =
        store === 'apple'
          ? await recordAppleNews(services, await readAppleReceipt(settings, receipt), userId)
          : await checkGooglePurchase(services, play, receipt, userId);

      // Refusing comes after recording, so that a phone's news of a refund takes effect.
      if (!isPremiumAt(subscription.paidUntil, clock.now())) {
        throw receiptInactive();
      }
      if (subscription.userId !== userId) {
        throw receiptOtherAccount();
      }
      return loadUser(services, userId);
    },
  );

  app.post(
    '/billing/apple/notifications',
    { schema: { body: appleNotificationSchema } },
    async request => {
      const news = await readAppleNotification(settings, request.body.signedPayload);
      if (news) {
        await recordAppleNews(services, news, null);
      }
      return {};
    },
  );

  if (settings.GOOGLE_SERVICE_ACCOUNT) {
    jobs.schedule('recheck-google', '* * * * *', () => recheckGooglePurchases(services, play));
  }
};
