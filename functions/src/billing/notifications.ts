import { attempt } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
} from 'firebase-functions/v2/https';
import { hasErrorCode } from 'src/domain/errors';
import type { StoreName } from 'src/types/billing';
import { parseAppStoreNotification } from './appStore';
import { parsePlayNotification } from './googlePlay';
import { purchaseReferenceSchema, refreshPurchase } from './verification';

const NOTIFICATION_PARSERS = {
  app_store: parseAppStoreNotification,
  google_play: parsePlayNotification,
};

/**
 * Defines a store's notification endpoint. It reads only the store token and
 * then queries the store, so a forged notification cannot grant or end premium.
 * Both stores redeliver after a 503; anything unusable is accepted with a 200.
 */
export function defineNotificationEndpoint(
  store: StoreName,
  options: HttpsOptions,
): HttpsFunction {
  return onRequest(options, async (request, response) => {
    const [, reference] = attempt(() =>
      purchaseReferenceSchema.validateSync({
        store,
        storeToken: NOTIFICATION_PARSERS[store](request.body),
      }),
    );
    try {
      if (reference) {
        await refreshPurchase(reference);
      }
      response.sendStatus(200);
    } catch (error) {
      logger.warn(`A notification from store=${store} failed: ${error}`);
      response.sendStatus(hasErrorCode(error, 'purchase_invalid') ? 200 : 503);
    }
  });
}
