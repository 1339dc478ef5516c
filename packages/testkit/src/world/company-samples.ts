// Samples for accounts, the team, messages, media and the company as a whole.
import { aPicture, newId } from '../builders';
import { PASSWORD } from '../company';
import { fileBody, httpClient } from '../http-client';
import { about, eventually, first, noInput } from './sample';
import type { Samples } from './sample';
import { newTag } from './shop';
import type { World } from './world';

const newEmail = () => `${newTag()}@example.com`;
const newUser = () => ({ name: 'Alex Moreno', email: newEmail(), password: PASSWORD });
const signUp = ({ host }: World) => httpClient(host.url).signUp({ body: newUser() });
const invite = ({ owner }: World, email = newEmail()) =>
  owner.api.createInvite({ body: { email, role: 'field' } });

async function resetToken(world: World): Promise<string> {
  const { email } = (await signUp(world)).identity;
  await httpClient(world.host.url).requestPasswordReset({ body: { email } });
  const textOfMail = () => world.host.mailbox.emails.find(({ to }) => to === email)?.text ?? '';
  return eventually(() => /\/reset\/([\w-]+)/.exec(textOfMail())?.[1]);
}

async function failedMessage({ host, sales, sent }: World) {
  host.mailbox.setDown(true);
  try {
    const { notifications } = await sales.api.sendEstimate({
      ...about(sent.estimate),
      body: { channels: ['sms'] },
    });
    return await eventually(async () => {
      const { items } = await sales.api.listNotifications({ query: { aboutId: sent.estimate.id } });
      return items.find(({ id, reason }) => id === first(notifications).id && reason !== null);
    });
  } finally {
    host.mailbox.setDown(false);
  }
}

export const companySamples = {
  health: noInput,
  getSignUpPolicy: noInput,
  signUp: () => ({ body: newUser() }),
  signIn: ({ field }) => ({ body: { email: field.email, password: field.password } }),
  refresh: ({ field }) => ({ body: { refreshToken: field.refreshToken } }),
  signOut: async (world) => ({ body: { refreshToken: (await signUp(world)).refreshToken } }),
  getInvitation: async (world) => ({ params: { token: (await invite(world)).inviteToken } }),
  acceptInvite: async (world) => ({
    body: { inviteToken: (await invite(world)).inviteToken, name: 'Alex Moreno', password: PASSWORD },
  }),
  requestPasswordReset: async (world) => ({ body: { email: (await signUp(world)).identity.email } }),
  resetPassword: async (world) => ({ body: { resetToken: await resetToken(world), password: PASSWORD } }),
  getIdentity: noInput,
  createCompany: async (world) => ({
    token: (await signUp(world)).token,
    body: { name: 'Moreno Roofing', trade: 'Roofing', currency: 'CAD', timezone: 'America/Toronto' },
  }),

  getCompany: noInput,
  updateCompany: ({ logoKey, offer }) => ({
    body: {
      logoKey,
      phone: '312 555 0100',
      taxes: offer().taxes,
      paymentSchedule: offer().paymentSchedule,
      categoryOrder: ['Tanks'],
      followUpDays: [2, 5, 10],
      reminderDays: [-3, 0, 7],
    },
  }),
  listMembers: noInput,
  updateMember: ({ field }) => ({ params: { id: field.memberId }, body: { phone: '312 555 0101' } }),
  createInvite: () => ({ body: { email: newEmail(), role: 'field' } }),
  listInvites: noInput,
  async deleteInvite(world) {
    const email = newEmail();
    await invite(world, email);
    const { items } = await world.owner.api.listInvites();
    return about(first(items.filter((open) => open.email === email)));
  },

  uploadMedia: async () => ({ query: { key: newId() }, body: fileBody(await aPicture(), 'photo.jpg') }),
  getMedia: ({ hiddenPhoto }) => ({ params: { key: hiddenPhoto.key } }),
  linkMedia: ({ hiddenPhoto, hiddenDocument }) => ({ body: { keys: [hiddenPhoto.key, hiddenDocument.key] } }),

  listInbox: noInput,
  markInboxRead: async ({ sales }) => ({ body: { ids: [first((await sales.api.listInbox()).items).id] } }),
  listNotifications: noInput,
  retryNotification: async (world) => about(await failedMessage(world)),
  getTransports: noInput,

  getDashboard: noInput,
  getCompanyExportUrl: noInput,
  sync: noInput,
} satisfies Partial<Samples>;
