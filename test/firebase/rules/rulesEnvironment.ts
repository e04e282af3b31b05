import 'dev/emulators/environment';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import {
  ACTOR_NAMES,
  createScenario,
  type ActorName,
  type Scenario,
} from 'test/firebase/support/actors';

export interface RulesActor extends Scenario {
  firestore: ReturnType<RulesTestContext['firestore']>;
}

async function getDecision(request: Promise<unknown>) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if ((error as { code?: string }).code !== 'permission-denied') {
      throw error;
    }
    return 'denied';
  }
}

/**
 * Loads the rules into a project of the test file's own, and stores one group
 * for each actor, together with the result of `createDocuments`.
 */
export function setUpRules(
  createDocuments: (scenario: Scenario) => Record<string, object> = () => ({}),
) {
  const actors = new Map<ActorName, RulesActor>();
  const getActor = (name: ActorName) => actors.get(name)!;
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    const documents: Scenario['documents'] = {};
    for (const name of ACTOR_NAMES) {
      const scenario = createScenario(name);
      const context =
        name === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(scenario.userId);
      actors.set(name, { ...scenario, firestore: context.firestore() });
      Object.assign(documents, scenario.documents, createDocuments(scenario));
    }
    await environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [path, data] of Object.entries(documents)) {
        if (data) {
          batch.set(firestore.doc(path), data);
        }
      }
      return batch.commit();
    });
  });
  afterAll(() => environment.cleanup());

  /** Defines one test for each actor: `allowedActors` succeed, the rest fail. */
  function describeAccess(
    operationName: string,
    allowedActors: ActorName[],
    sendRequest: (actor: RulesActor) => Promise<unknown>,
  ) {
    const rows = ACTOR_NAMES.map(name => ({
      name,
      expected: allowedActors.includes(name) ? 'allowed' : 'denied',
    }));
    it.each(rows)(
      `${operationName} is $expected for $name`,
      async ({ name, expected }) => {
        expect(await getDecision(sendRequest(getActor(name)))).toBe(expected);
      },
    );
  }

  /** Defines tests that no actor creates, updates or deletes in a collection. */
  function describeServerOnlyWrites(
    documentName: string,
    getPath: (actor: RulesActor) => string,
  ) {
    const getDocument = (actor: RulesActor) =>
      actor.firestore.doc(getPath(actor));
    const getData = ({ userId }: RulesActor) => ({ ownerId: userId, userId });
    describeAccess(`creating ${documentName}`, [], actor =>
      getDocument(actor).parent.doc(randomUUID()).set(getData(actor)),
    );
    describeAccess(`updating ${documentName}`, [], actor =>
      getDocument(actor).set(getData(actor), { merge: true }),
    );
    describeAccess(`deleting ${documentName}`, [], actor =>
      getDocument(actor).delete(),
    );
  }

  return { getActor, describeAccess, describeServerOnlyWrites };
}

export const SIGNED_IN_ACTORS = ACTOR_NAMES.filter(
  name => name !== 'signedOut',
);

export const PERMISSION_DENIED = { code: 'permission-denied' };
