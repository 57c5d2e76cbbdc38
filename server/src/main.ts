import { DEFAULT_RATE_LIMITS } from './auth/rateLimits.ts';
import { startBackend } from './backend.ts';
import { readConfig, type Config } from './config.ts';
import { startHttpServer } from './http/httpServer.ts';
import { exitWithError, stopOnSignal } from './lifecycle.ts';
import { createBufferedStdout, createLogger } from './logger.ts';
import { createGorushSender } from './notifications/gateways/gorushSender.ts';
import { createSmsGatewaySender } from './notifications/gateways/smsGatewaySender.ts';
import { createSmtpSender } from './notifications/gateways/smtpSender.ts';
import type { PushSender, SmsSender } from './notifications/senders.ts';

function createPushSender({ PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN, IOS_BUNDLE_ID }: Config): PushSender | undefined {
  if (PUSH_GATEWAY_URL === undefined) return undefined;
  return createGorushSender({ url: PUSH_GATEWAY_URL, token: PUSH_GATEWAY_TOKEN, bundleId: IOS_BUNDLE_ID });
}

function createSmsSender({ SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN }: Config): SmsSender | undefined {
  if (SMS_GATEWAY_URL === undefined) return undefined;
  return createSmsGatewaySender({ url: SMS_GATEWAY_URL, token: SMS_GATEWAY_TOKEN });
}

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL, createBufferedStdout());
  const emailSender = createSmtpSender({ url: config.SMTP_URL, from: config.EMAIL_FROM });
  const backend = await startBackend({
    databaseUrl: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    secretKey: config.SECRET_KEY,
    senders: { email: emailSender, push: createPushSender(config), sms: createSmsSender(config) },
    rateLimits: DEFAULT_RATE_LIMITS,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    logger,
  });
  const httpServer = await startHttpServer(backend.app, config.PORT, config.HOST);

  stopOnSignal(async () => {
    await httpServer.stop();
    await backend.stop();
    emailSender.close();
  }, logger);
  logger.info({ port: httpServer.port }, 'Listening');
}

await startServer().catch(exitWithError);
