import { describe, expect, it } from 'vitest';

import { createPackage } from '../../tests/packageFixtures.ts';
import { createWrongCode, findLatestCode, listMessagesTo } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createEmail, createUser } from '../../tests/userFixtures.ts';

const server = await startTestServer();
const pageUrl = `${server.url}/account-deletion`;

/** Submits the form in `pageHtml` with its hidden fields and `fields`, as a browser does. */
async function submitForm(pageHtml: string, fields: Record<string, string> = {}) {
  const body = new URLSearchParams(fields);
  for (const [, name, value] of pageHtml.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)) {
    if (!body.has(name!)) body.set(name!, value!);
  }
  return (await fetch(pageUrl, { method: 'POST', body })).text();
}

async function openCodePage(email: string) {
  return submitForm(await (await fetch(pageUrl)).text(), { email });
}

async function openConfirmationPage(email: string) {
  const codePage = await openCodePage(email);
  return submitForm(codePage, { verificationCode: (await findLatestCode(server, email))! });
}

describe('the account deletion page', () => {
  it('deletes the account after email, code and confirmation', async () => {
    const user = await createUser(server);

    const finalPage = await submitForm(await openConfirmationPage(user.email));

    expect(finalPage).toContain('Your account is deleted');
    expect((await user.client.get('/me')).status).toBe(401);
  });

  it('deletes nothing before the confirmation', async () => {
    const user = await createUser(server);

    await openConfirmationPage(user.email);

    expect((await user.client.get('/me')).status).toBe(200);
  });

  it('lists the pickup codes of held packages in the confirmation', async () => {
    const user = await createUser(server);
    const { pickupCode } = await createPackage(user, { status: 'arrived' });
    await listMessagesTo(server, user.email);

    expect(await openConfirmationPage(user.email)).toContain(pickupCode);
  });

  it("rejects one account's confirmation for another", async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];

    await submitForm(await openConfirmationPage(user.email), { email: otherUser.email });

    expect((await otherUser.client.get('/me')).status).toBe(200);
  });

  it('lets the user correct a wrong code', async () => {
    const { email } = await createUser(server);
    const codePage = await openCodePage(email);
    const verificationCode = (await findLatestCode(server, email))!;

    const errorPage = await submitForm(codePage, { verificationCode: createWrongCode(verificationCode) });

    expect(errorPage).toContain('That code is wrong or has expired.');
    expect(await submitForm(errorPage, { verificationCode })).toContain('Delete my account');
  });

  it('shows the same page for an unknown email', async () => {
    const { email } = await createUser(server);
    const unknownEmail = createEmail();

    expect(await openCodePage(unknownEmail)).toBe((await openCodePage(email)).replaceAll(email, unknownEmail));
  });

  it('shows an invalid email again as text', async () => {
    const page = await openCodePage('"><script>');

    expect(page).toContain('value="&quot;&gt;&lt;script&gt;"');
    expect(page).toContain('Enter a valid email address.');
  });

  it('forbids scripts', async () => {
    expect((await fetch(pageUrl)).headers.get('Content-Security-Policy')).toContain("default-src 'none'");
  });
});
