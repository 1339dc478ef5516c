import { endpoints } from '@crm/contract/areas/accounts';
import { defineArea } from '../area';
import { countAttempt, limitFailures } from '../http/attempts';
import { acceptInvite, findInvitation } from './accept-invite';
import { createCompany } from './create-company';
import { emailPasswordReset, resetPassword } from './reset-password';
import { endSession, identityOf, openSession, refreshSession, userIdOf } from './sessions';
import { checkPassword } from './sign-in';
import { signUp, signUpPolicy } from './sign-up';

export const area = defineArea(endpoints, {
  handlers: {
    health: () => ({ ok: true }),
    getSignUpPolicy: (services) => signUpPolicy(services),
    async signUp(services, { body, request, reply }) {
      const userId = await limitFailures('guess', request, () => signUp(services, body));
      return openSession(services, reply, userId, body.cookieOnly);
    },
    async signIn(services, { body, request, reply }) {
      const userId = await limitFailures('guess', request, () =>
        limitFailures('password', request, () => checkPassword(services, body.email, body.password)),
      );
      return openSession(services, reply, userId, body.cookieOnly);
    },
    refresh: refreshSession,
    async signOut(services, input) {
      await endSession(services, input);
      return { ok: true };
    },
    getInvitation: (services, { params }) => findInvitation(services, params.token),
    async acceptInvite(services, { body, reply }) {
      const member = await acceptInvite(services, body);
      return { ...(await openSession(services, reply, member.userId, body.cookieOnly)), memberId: member.id };
    },
    async requestPasswordReset(services, { body, request }) {
      await countAttempt('resetMail', request);
      return { canEmail: await emailPasswordReset(services, body.email) };
    },
    async resetPassword(services, { body }) {
      await resetPassword(services, body.resetToken, body.password);
      return { ok: true };
    },
    getIdentity: async ({ services, sessionId }) => identityOf(services, await userIdOf(services, sessionId)),
    createCompany: (ctx, { body }) => createCompany(ctx, body),
  },
});
