import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@crm/testkit/company';
import { newCompany, openApp, serverUrl, setConnected } from '@testing/app';
import { fill, press, see } from '@testing/controls';
import { screen } from 'expo-router/testing-library';
import { getCompany } from '@/session/company';

test('a new user creates a CAD company and lands on zero tiles and the first-lead prompt', async () => {
  await openApp('/', null);
  await press('Create an account');
  await fill('Your name', 'Robin Hale');
  await fill('Email', `${randomUUID()}@example.com`);
  await fill('Password', PASSWORD);
  await press('Create account');

  await fill('Company name', 'Hale Fences');
  await press('Create company');
  await see('Enter a trade');
  await press('Other', 'radio');
  await fill('Your trade', 'Fencing');
  await press('CAD', 'radio');
  await press('Create company');

  await see('Add your first lead');
  expect(await screen.findByRole('button', { name: /^Active jobs: 0/ })).toBeOnTheScreen();
  expect(getCompany()).toMatchObject({ trade: 'Fencing', currency: 'CAD' });
});

test('a phone chooses its server, and signs in only while it answers', async () => {
  const owner = await newCompany();
  await openApp('/sign-in', null);
  await press(/^Server:/);
  await fill('Server address', serverUrl);
  await setConnected(false);
  await press('Connect');
  await see(/No Contractor CRM server answers/);
  await press('Close');
  await see('Connect to sign in');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();

  await setConnected(true);
  await press(/^Server:/);
  await press('Connect');
  await screen.findByRole('button', { name: 'Sign in', disabled: false });
  await fill('Email', owner.email);
  await fill('Password', owner.password);
  await press('Sign in');
  await see('Hale Plumbing');
});
