import { isPremiumAt, type SessionRequest, toIso, type User } from '@saturhaul/domain';
import { randomUUID } from 'node:crypto';
import { refuse } from './refusal';

export const createMemoryAccounts = (now: () => number) => {
  const users = new Map<string, Omit<User, 'premium'>>();
  const emailOfSession = new Map<string, string>();
  const mails = new Map<string, { token: string; code: string }>();

  const userAt = (email: string): User => {
    const user = users.get(email) ?? {
      id: randomUUID(),
      email,
      premiumUntil: null,
      unlistedMode: 'off',
      createdAt: toIso(now()),
    };
    users.set(email, user);
    return { ...user, premium: isPremiumAt(user.premiumUntil, now()) };
  };

  return {
    userAt,
    mailTo: (email: string) => mails.get(email)!,
    setPremium: (email: string, until: number) =>
      users.set(email, { ...userAt(email), premiumUntil: toIso(until) }),
    sendMail: (email: string) =>
      mails.set(email, { token: randomUUID(), code: String(482_910 + mails.size) }),
    userOf: (token: string) => userAt(emailOfSession.get(token) ?? refuse(401, 'unauthorized')),
    endSession: (token: string) => emailOfSession.delete(token),

    openSession(request: SessionRequest) {
      const [email] =
        [...mails].find(([to, mail]) =>
          'code' in request
            ? request.email === to && request.code === mail.code
            : 'token' in request && request.token === mail.token,
        ) ?? refuse(400, 'code' in request ? 'invalid_code' : 'invalid_link');
      const token = randomUUID();
      mails.delete(email);
      emailOfSession.set(token, email);
      return { token, user: userAt(email) };
    },
  };
};
