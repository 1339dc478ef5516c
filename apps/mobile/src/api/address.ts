import * as z from 'zod';

const ADDRESS = /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:\/\S*)?$/;
const ON_LOCAL_NETWORK = /^(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+|.+\.local)$/;

/** What someone types for a server, as an origin. Plain HTTP is assumed only on a local network. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .regex(ADDRESS, 'Enter the server’s address, like crm.example.com')
  .transform((typed) => {
    const [, scheme, host = '', port = ''] = ADDRESS.exec(typed) ?? [];
    return `${scheme ?? (ON_LOCAL_NETWORK.test(host) ? 'http' : 'https')}://${host}${port}`;
  });
