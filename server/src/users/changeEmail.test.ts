import { describe, expect, it } from 'vitest';

import { listMessagesTo, receiveEmailCode } from '../../tests/sentMessages.ts';
import { startTestServer } from '../../tests/testServer.ts';
import { createEmail, createUser, PASSWORD } from '../../tests/userFixtures.ts';

const server = await startTestServer();

async function buildChangeRequest() {
  const email = createEmail();
  return { email, password: PASSWORD, verificationCode: await receiveEmailCode(server, email, 'email_change') };
}

describe('PUT /me/email', () => {
  it('changes the address', async () => {
    const user = await createUser(server);
    const request = await buildChangeRequest();

    const response = await user.client.put('/me/email', request);

    expect(response.body).toMatchObject({ id: user.id, email: request.email });
  });

  it('notifies the previous address', async () => {
    const user = await createUser(server);

    await user.client.put('/me/email', await buildChangeRequest());

    expect(await listMessagesTo(server, user.email)).toHaveLength(1);
  });

  it('reports a wrong password on its field', async () => {
    const user = await createUser(server);

    const response = await user.client.put('/me/email', { ...(await buildChangeRequest()), password: 'wrong' });

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { password: 'That password isn’t right.' } } });
  });

  it('keeps the code valid after a wrong password', async () => {
    const user = await createUser(server);
    const request = await buildChangeRequest();
    await user.client.put('/me/email', { ...request, password: 'wrong' });

    expect((await user.client.put('/me/email', request)).status).toBe(200);
  });

  it('rejects a code that was sent to another address', async () => {
    const user = await createUser(server);

    const response = await user.client.put('/me/email', { ...(await buildChangeRequest()), email: createEmail() });

    expect(response.body.code).toBe('invalid_code');
  });

  it('rejects an address that was registered after the code was sent', async () => {
    const user = await createUser(server);
    const request = await buildChangeRequest();
    await createUser(server, { email: request.email });

    expect((await user.client.put('/me/email', request)).body.code).toBe('invalid_code');
  });

  it('revokes the codes of the previous address', async () => {
    const { email, client } = await createUser(server);
    const verificationCode = await receiveEmailCode(server, email, 'sign_in');
    await client.put('/me/email', await buildChangeRequest());
    await createUser(server, { email });

    const response = await server.guestClient.post('/auth/sign-in', { email, verificationCode });

    expect(response.body.code).toBe('invalid_code');
  });
});
