import 'dev/emulators/environment';
import { generateKeyPairSync, randomInt, verify } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Express, type Request } from 'express';
import { GoogleAuth } from 'google-auth-library';
import { LOOPBACK_HOST } from 'dev/emulators/config';
import {
  APP_ID,
  createAppStoreReply,
  createPlayReply,
  NEXT_WEEK,
  type MockSubscription,
} from './storeReplies';

const ISSUER_ID = 'test-issuer';
const KEY_ID = 'test-key';
const PLAY_ACCESS_TOKEN = 'test-access-token';
const PLAY_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

const { privateKey, publicKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});

function hasAppStoreToken(request: Request) {
  const token = request.get('Authorization')!.replace('Bearer ', '');
  const [header, payload, signature] = token.split('.');
  const [{ kid }, { iss, aud, bid }] = [header, payload].map(part =>
    JSON.parse(Buffer.from(part, 'base64url').toString()),
  );
  return (
    kid === KEY_ID &&
    iss === ISSUER_ID &&
    aud === 'appstoreconnect-v1' &&
    bid === APP_ID &&
    verify(
      'sha256',
      Buffer.from(`${header}.${payload}`),
      { key: publicKey, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    )
  );
}

export async function listenOnLoopback(app: Express) {
  const server = app.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Serves both stores' APIs, and points this process's functions at them. */
export async function startMockStores() {
  const subscriptions = new Map<string, MockSubscription>();
  const conditions = {
    failure: undefined as number | 'timeout' | undefined,
    isAppReleased: true,
    isAcknowledgementFailing: false,
  };
  const app = express();

  app.use((_request, response, next) => {
    if (conditions.failure === undefined) {
      next();
    } else if (conditions.failure !== 'timeout') {
      response.sendStatus(conditions.failure);
    }
  });

  app.get('/:environment/inApps/v1/subscriptions/:id', (request, response) => {
    const { environment, id } = request.params;
    const subscription = subscriptions.get(id);
    const isEnvironmentEnabled =
      conditions.isAppReleased || environment === 'Sandbox';
    if (!isEnvironmentEnabled || !hasAppStoreToken(request)) {
      response.sendStatus(401);
    } else if (subscription?.environment === environment) {
      response.json(createAppStoreReply(subscription));
    } else {
      response.status(404).json({ errorCode: 4040010 });
    }
  });

  app.use(PLAY_PATH, (request, response, next) =>
    request.get('Authorization') === `Bearer ${PLAY_ACCESS_TOKEN}`
      ? next()
      : response.sendStatus(401),
  );

  app.get(`${PLAY_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const subscription = subscriptions.get(request.params.token);
    if (subscription?.appId === APP_ID) {
      response.json(createPlayReply(subscription));
    } else {
      const code = subscription ? 400 : 404;
      response.status(code).json({ error: { code } });
    }
  });

  app.post(
    `${PLAY_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (request: Request<{ token: string }>, response) => {
      const isAccepted = !conditions.isAcknowledgementFailing;
      subscriptions.get(request.params.token)!.isAcknowledged = isAccepted;
      response.sendStatus(isAccepted ? 204 : 503);
    },
  );

  const { url, close } = await listenOnLoopback(app);
  // The service account's access token exists only on Google Cloud.
  jest
    .spyOn(GoogleAuth.prototype, 'getAccessToken')
    .mockResolvedValue(PLAY_ACCESS_TOKEN);
  Object.assign(process.env, {
    APP_STORE_API_URL: `${url}/Production`,
    APP_STORE_SANDBOX_API_URL: `${url}/Sandbox`,
    APP_STORE_BUNDLE_ID: APP_ID,
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    PLAY_API_URL: url,
    PLAY_PACKAGE_NAME: APP_ID,
    STORE_TIMEOUT_MS: '60000',
  });

  /** Changing the returned object changes what the stores reply. */
  function addSubscription(overrides: Partial<MockSubscription> = {}) {
    const subscription: MockSubscription = {
      storeToken: String(randomInt(2 ** 47)),
      state: 'active',
      appId: APP_ID,
      productId: 'premium_yearly',
      expiresAt: NEXT_WEEK,
      environment: 'Production',
      isAcknowledged: false,
      ...overrides,
    };
    subscriptions.set(subscription.storeToken, subscription);
    return subscription;
  }

  return { subscriptions, conditions, addSubscription, close };
}

export type MockStores = Awaited<ReturnType<typeof startMockStores>>;
