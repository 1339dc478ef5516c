// No uploaded file can run as script, whatever it is called and wherever it is served.
import { aPicture } from '@crm/testkit/builders';
import { addDocument, addJobPhoto } from '@crm/testkit/site';
import { worldForSuite } from '@crm/testkit/world/vitest';
import { expect, it } from 'vitest';

const { server, world } = worldForSuite();

const SCRIPT = '<script>alert(1)</script>';
const SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${SCRIPT}</svg>`;
const HOSTILE_NAME = `"; x="\r\nSet-Cookie: a=b ${SCRIPT}.html`;

function upload(content, name, type) {
  const body = new FormData();
  body.set('file', new Blob([content], { type }), name);
  return world.owner.api.uploadMedia({ query: { accept: 'document' }, body });
}

async function expectInert(url, type) {
  const response = await fetch(url);
  const headers = Object.fromEntries(response.headers);
  expect(headers).toMatchObject({
    'content-type': type,
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'content-disposition': expect.stringMatching(/^inline; filename="[\w .-]*\.(jpg|pdf)"$/),
  });
  expect(headers).not.toHaveProperty('set-cookie');
  return Buffer.from(await response.arrayBuffer());
}

it.each([
  [SVG, 'a.svg', 'image/svg+xml'],
  [SVG, 'a.jpg', 'image/jpeg'],
  [`<!doctype html>${SCRIPT}`, 'a.jpg', 'image/jpeg'],
  [`<!doctype html>${SCRIPT}`, 'a.pdf', 'application/pdf'],
  [`<!doctype html>%PDF-1.7${SCRIPT}`, 'a.pdf', 'application/pdf'],
  [`GIF89a/*${SCRIPT}*/=alert(1)`, 'a.gif', 'image/gif'],
])('refuses %j named %s', (...file) => expect(upload(...file)).rejects.toMatchObject({ status: 415 }));

it('drops a script that rides on a picture, and serves it as a picture everywhere', async () => {
  const { owner, job } = world;
  const bytes = Buffer.concat([await aPicture(), Buffer.from(SCRIPT)]);
  const { key, url, thumbnailUrl } = await upload(bytes, 'a.html', 'text/html');
  const photo = await addJobPhoto(owner.api, job.id, { key, clientVisible: true });
  const document = await addDocument(owner.api, job.id, { key, name: HOSTILE_NAME, clientVisible: true });
  const portal = `${server.url}/api/portal/${job.token}`;

  for (const each of [
    url,
    thumbnailUrl,
    `${portal}/photos/${photo.id}`,
    `${portal}/documents/${document.id}`,
  ]) {
    expect((await expectInert(each, 'image/jpeg')).includes(SCRIPT)).toBe(false);
  }
});

it('serves a page that starts like a PDF only as a PDF, and its name as text', async () => {
  const { owner, job } = world;
  const { key, url } = await upload(`%PDF-<!doctype html>${SCRIPT}`, 'a.html', 'text/html');
  const { id } = await addDocument(owner.api, job.id, { key, name: HOSTILE_NAME, clientVisible: true });
  await expectInert(url, 'application/pdf');
  await expectInert(`${server.url}/api/portal/${job.token}/documents/${id}`, 'application/pdf');

  const page = await (await fetch(`${server.url}/p/${job.token}?tab=documents`)).text();
  expect([page.includes('alert(1)'), page.includes(SCRIPT)]).toEqual([true, false]);
});
