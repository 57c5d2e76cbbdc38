import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedEmail {
  recipients: string[];
  /** The message as transmitted, headers included. */
  source: Buffer;
}

interface SmtpServerOptions extends SMTPServerOptions {
  port?: number;
  onEmail?: (email: ReceivedEmail) => void;
}

export function createSmtpError(responseCode: number, message: string) {
  return Object.assign(new Error(message), { responseCode });
}

/** Starts a real SMTP server on loopback. `close` drops the open connections, as a crash would. */
export async function startSmtpServer({ port = 0, onEmail, ...options }: SmtpServerOptions = {}) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
      buffer(stream).then((source) => {
        onEmail?.({ recipients, source });
        callback();
      }, callback);
    },
    ...options,
  });
  smtpServer.on('error', (error: NodeJS.ErrnoException) => {
    const isClientDisconnect = ['ECONNRESET', 'EPIPE', 'SocketError'].includes(error.code ?? '');
    if (!isClientDisconnect) throw error;
  });

  const sockets: Socket[] = [];
  const server = smtpServer.listen(port, '127.0.0.1').on('connection', (socket) => sockets.push(socket));
  await once(server, 'listening');
  const address = server.address() as AddressInfo;

  return {
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    isIdle: () => sockets.every((socket) => socket.destroyed),
    close: async () => {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
