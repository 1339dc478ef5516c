import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { users } from './tables';

export async function findUser({ database }: Pick<Services, 'database'>, email: string) {
  const [user] = await database.unsafe.select().from(users).where(eq(users.email, email));
  return user;
}

export async function checkPassword(services: Services, email: string, password: string): Promise<string> {
  const user = await findUser(services, email);
  if (user && (await verify(user.passwordHash, password))) return user.id;
  // An unknown address takes as long as a wrong password.
  if (!user) await hash(password);
  throw new Refusal(401, 'wrong_password', 'That email and password don’t match', 'password');
}
