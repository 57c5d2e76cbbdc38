import { simpleParser } from 'mailparser';
import { generate as generateCertificate } from 'selfsigned';
import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createSmtpError, startSmtpServer, type ReceivedEmail } from '../../../tests/gateways/smtpServer.ts';
import { PermanentDeliveryError, type EmailMessage } from '../senders.ts';
import { createSmtpSender } from './smtpSender.ts';

const MESSAGE: EmailMessage = {
  recipient: 'shopper@example.com',
  subject: 'Ready for pickup: Crème brûlée torch',
  text: 'It’s here.\n',
  html: '<p>It’s here.</p>',
};

function createSender(url: string, timeoutMs?: number) {
  const sender = createSmtpSender({ url, from: 'Holdpoint <hello@example.com>', timeoutMs });
  onTestFinished(() => sender.close());
  return sender;
}

async function startServer(options: SMTPServerOptions & { port?: number } = {}) {
  const emails: ReceivedEmail[] = [];
  const server = await startSmtpServer({ onEmail: (email) => emails.push(email), ...options });
  onTestFinished(server.close);
  return { ...server, emails };
}

it('delivers the subject, the text part and the HTML part', async () => {
  const server = await startServer();

  await createSender(server.url).send(MESSAGE);

  const { subject, text, html } = MESSAGE;
  expect(await simpleParser(server.emails[0]!.source)).toMatchObject({ subject, text, html });
});

it('addresses the envelope to the recipient alone', async () => {
  const server = await startServer();

  await createSender(server.url).send(MESSAGE);

  expect(server.emails.map((email) => email.recipients)).toEqual([['shopper@example.com']]);
});

it('does not let a line break in the subject start a header', async () => {
  const server = await startServer();

  await createSender(server.url).send({ ...MESSAGE, subject: 'Boots\r\nCc: other@example.com' });

  expect((await simpleParser(server.emails[0]!.source)).cc).toBeUndefined();
});

it('derives the Message-ID from deduplicationKey', async () => {
  const server = await startServer();

  await createSender(server.url).send({ ...MESSAGE, deduplicationKey: 'event-1' });

  expect((await simpleParser(server.emails[0]!.source)).messageId).toMatch(/^<event-1@/);
});

it('treats a 550 reply to the recipient as permanent', async () => {
  const server = await startServer({
    onRcptTo: (_address, _session, callback) => callback(createSmtpError(550, 'No such mailbox')),
  });

  await expect(createSender(server.url).send(MESSAGE)).rejects.toBeInstanceOf(PermanentDeliveryError);
});

it('treats a 554 reply to the content as permanent', async () => {
  const server = await startServer({
    onData: (stream, _session, callback) => stream.resume().on('end', () => callback(createSmtpError(554, 'Refused'))),
  });

  await expect(createSender(server.url).send(MESSAGE)).rejects.toBeInstanceOf(PermanentDeliveryError);
});

it('treats a 451 reply to the recipient as transient', async () => {
  const server = await startServer({
    onRcptTo: (_address, _session, callback) => callback(createSmtpError(451, 'Try again later')),
  });

  await expect(createSender(server.url).send(MESSAGE)).rejects.not.toBeInstanceOf(PermanentDeliveryError);
});

it('treats a demand for authentication as transient', async () => {
  const server = await startServer({ authOptional: false });

  await expect(createSender(server.url).send(MESSAGE)).rejects.not.toBeInstanceOf(PermanentDeliveryError);
});

it('treats a refused connection as transient', async () => {
  const server = await startServer();
  await server.close();

  await expect(createSender(server.url).send(MESSAGE)).rejects.not.toBeInstanceOf(PermanentDeliveryError);
});

it('aborts after timeoutMs when the server stops answering', async () => {
  const server = await startServer({ onData: (stream) => stream.resume() });

  await expect(createSender(server.url, 300).send(MESSAGE)).rejects.toMatchObject({ code: 'EABORT' });
});

it('delivers again once a server that was down is back', async () => {
  const server = await startServer();
  const sender = createSender(server.url);
  await sender.send(MESSAGE);
  await server.close();
  await Promise.allSettled([sender.send(MESSAGE)]);
  const restartedServer = await startServer({ port: server.port });

  await sender.send(MESSAGE);

  expect(restartedServer.emails).toHaveLength(1);
});

it('does not send credentials to a server without TLS', async () => {
  const onAuth = vi.fn();
  const server = await startServer({ allowInsecureAuth: true, onAuth });

  await Promise.allSettled([createSender(server.url.replace('//', '//user:password@')).send(MESSAGE)]);

  expect(onAuth).not.toHaveBeenCalled();
});

describe.each([
  ['implicit TLS', 'smtps'],
  ['STARTTLS', 'smtp'],
])('with credentials over %s', (_mode, protocol) => {
  const CREDENTIALS = { username: 'help@example.com', password: 'p@ss:w/rd' };
  const IP_ADDRESS_NAME_TYPE = 7;

  async function startTlsServer() {
    const { cert, private: key } = await generateCertificate(undefined, {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }],
    });
    const logins: object[] = [];
    const server = await startServer({
      cert,
      key,
      secure: protocol === 'smtps',
      disabledCommands: [],
      authOptional: false,
      onAuth: ({ username, password }, { secure }, callback) => {
        logins.push({ username, password, secure });
        callback(null, { user: username });
      },
    });
    // Runs before `server.close`: Node 20 crashes if a socket is destroyed during its TLS handshake.
    onTestFinished(async () => {
      await vi.waitUntil(server.isIdle, { timeout: 15_000 });
    });
    const userInfo = `${encodeURIComponent(CREDENTIALS.username)}:${encodeURIComponent(CREDENTIALS.password)}`;
    return { ...server, url: `${protocol}://${userInfo}@127.0.0.1:${server.port}`, cert, logins };
  }

  it('authenticates and delivers', async () => {
    const server = await startTlsServer();

    await createSender(`${server.url}?tls.ca=${encodeURIComponent(server.cert)}`).send(MESSAGE);

    expect(server.logins).toEqual([{ ...CREDENTIALS, secure: true }]);
    expect(server.emails).toHaveLength(1);
  });

  it('rejects an untrusted certificate', async () => {
    const server = await startTlsServer();

    await expect(createSender(server.url).send(MESSAGE)).rejects.toThrow('self-signed certificate');
  });
});
