import type { Session, User } from '@saturhaul/domain';
import { findOrCreateUser, startSession } from '@saturhaul/server';
import { z } from 'zod';
import { emailOf, TEST_LOGINS } from './logins';
import type { CaughtMail } from './mail/catcher';
import type { Stack, ToolRoutes } from './stack';

export interface PanelNews {
  /** Changes whenever the app has been rebuilt. */
  build: string;
  /** Newest first. */
  mails: (CaughtMail & { id: number })[];
}

const SHOWN_MAILS = 5;

/** Subscribes through the local store, so that the side panel can expire or refund it. */
const subscribe = async ({ store }: Stack, user: Pick<User, 'id' | 'email'>): Promise<void> => {
  const account = store.account(user.email);
  await account.choose('awaitingApproval');
  await account.purchase(user.id);
  await account.cause('approve');
  await account.choose('paid');
};

/** The local store forgets when it stops, so the test logins buy again what they had. */
export const resubscribeLogins = async (stack: Stack): Promise<void> => {
  const { db, clock } = stack.services;
  const subscribers = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', 'in', TEST_LOGINS.map(emailOf))
    .where('premiumUntil', '>', new Date(clock.now()))
    .$narrowType<{ email: string }>()
    .execute();
  for (const user of subscribers) {
    await db.deleteFrom('subscriptions').where('userId', '=', user.id).execute();
    await subscribe(stack, user);
  }
};

export const panelRoutes =
  (currentBuild: () => Promise<string>): ToolRoutes =>
  async (app, stack) => {
    const { services, mail } = stack;

    app.get(
      '/dev/news',
      async (): Promise<PanelNews> => ({
        build: await currentBuild(),
        mails: mail.messages
          .map((message, id) => ({ ...message, id }))
          .slice(-SHOWN_MAILS)
          .reverse(),
      }),
    );

    const body = z.object({ login: z.enum(TEST_LOGINS) });
    app.post(
      '/dev/session',
      { schema: { body } },
      async ({ body: { login } }): Promise<Session> => {
        const user = await findOrCreateUser(services, emailOf(login));
        if (login === 'premium' && !user.premium) {
          await subscribe(stack, user);
        }
        return startSession(services, await findOrCreateUser(services, user.email));
      },
    );
  };
