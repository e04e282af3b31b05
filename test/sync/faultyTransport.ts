import { attempt, randomInt } from 'es-toolkit';
import type { Controls } from 'dev/standIns/controls';
import type { Transport } from 'test/fakes/fakeSyncGateway';
import { drawBoolean } from './random';

export const MAX_LATENCY_MS = 400;

/** Longer than the request timeout, so a message can arrive after its retry. */
const MAX_LATE_DELIVERY_MS = 200_000;

/** Loses, delays, reorders and duplicates messages at `getFaultRate()`. */
export function createFaultyTransport(
  controls: Controls,
  getFaultRate: () => number,
): Transport {
  const drawFault = () => drawBoolean(getFaultRate());

  function sendMessage(deliver: () => void, maxDelayMs = MAX_LATENCY_MS) {
    if (controls.getState().isOnline && !drawFault()) {
      setTimeout(deliver, randomInt(1, maxDelayMs));
    }
  }

  return {
    sendRequest: handleRequest =>
      new Promise((resolve, reject) => {
        function deliverRequest() {
          const [error, result] = attempt(handleRequest);
          sendMessage(() => (error ? reject(error) : resolve(result!)));
        }
        sendMessage(deliverRequest);
        if (drawFault()) {
          sendMessage(deliverRequest, MAX_LATE_DELIVERY_MS);
        }
      }),
    sendEvent(handleEvent) {
      // Firestore delivers an event at least once.
      setTimeout(
        handleEvent,
        randomInt(1, drawFault() ? MAX_LATE_DELIVERY_MS : MAX_LATENCY_MS),
      );
      if (drawFault()) {
        setTimeout(handleEvent, randomInt(1, MAX_LATE_DELIVERY_MS));
      }
    },
  };
}
