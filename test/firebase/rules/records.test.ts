import type { ActorName } from 'test/firebase/support/actors';
import { PERMISSION_DENIED, setUpRules } from './rulesEnvironment';

const DOCUMENTS = [
  ['projects', 'project'],
  ['issues', 'issue'],
  ['assignees', 'assignee'],
  ['photos', 'photo'],
  ['sync', 'state'],
];

const READERS: ActorName[] = ['owner', 'editor', 'viewer'];

const { getActor, describeAccess, describeServerOnlyWrites } = setUpRules(
  ({ groupId }) =>
    Object.fromEntries(
      DOCUMENTS.map(([collection, id]) => [
        `groups/${groupId}/${collection}/${id}`,
        { groupId, updatedAt: 1000 },
      ]),
    ),
);

describe.each(DOCUMENTS)('%s', (collection, id) => {
  const getPath = ({ groupId }: { groupId: string }) =>
    `groups/${groupId}/${collection}/${id}`;

  describeAccess('reading a document', READERS, actor =>
    actor.firestore.doc(getPath(actor)).get(),
  );

  describeAccess('listing after a cursor', READERS, ({ firestore, groupId }) =>
    firestore
      .collection(`groups/${groupId}/${collection}`)
      .where('updatedAt', '>', 0)
      .get(),
  );

  describeAccess('listing across groups', [], ({ firestore }) =>
    firestore.collectionGroup(collection).get(),
  );

  describeServerOnlyWrites('a document', getPath);

  it.each(READERS)(
    'hides a document from the %s of another group',
    async name => {
      const { firestore } = getActor(name);

      const request = firestore.doc(getPath(getActor('stranger'))).get();

      await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );
});
