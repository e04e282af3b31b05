import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { CENTER_CIRCLE } from 'dev/sampleData/builders';
import {
  createChangeRecord,
  createServerScenario,
  SERVER_TIME,
  type ServerScenario,
} from 'test/sync/serverScenario';

let scenario: ServerScenario;

beforeEach(async () => {
  scenario = await createServerScenario();
});

function applyIssue(issue: object, editedAt?: number) {
  return scenario.applyRecords([createChangeRecord('issues', issue, editedAt)]);
}

function deleteAssignee() {
  return scenario.applyRecords([
    createChangeRecord('assignees', { ...scenario.assignee, deleted: true }),
  ]);
}

function listIssues() {
  return scenario.listRecords('issues');
}

describe('merging', () => {
  it('sets createdBy to the author of the change', async () => {
    await applyIssue(scenario.buildIssue({ createdBy: 'someone-else' }));

    expect(listIssues()).toMatchObject([{ createdBy: 'author' }]);
  });

  it('keeps a later edit when an earlier one arrives after it', async () => {
    const issue = scenario.buildIssue({ title: 'Later' });
    await applyIssue(issue, SERVER_TIME - 1);

    await applyIssue({ ...issue, title: 'Earlier' }, SERVER_TIME - 2);

    expect(listIssues()).toMatchObject([{ title: 'Later' }]);
  });

  it('clamps an edit timestamp that lies in the future', async () => {
    await applyIssue(scenario.buildIssue(), SERVER_TIME + 60_000);

    expect(listIssues()[0].editedAt.title).toBeLessThan(SERVER_TIME + 1);
  });

  it('ignores a change to the fields that are set at creation', async () => {
    const issue = scenario.buildIssue();
    await applyIssue(issue);

    await applyIssue(
      { ...issue, number: 9, projectId: randomUUID() },
      SERVER_TIME,
    );

    expect(listIssues()).toMatchObject([
      { number: 1, projectId: issue.projectId },
    ]);
  });

  it('assigns unique, increasing updatedAt values when the clock goes back', async () => {
    const { updatedAt } = scenario.readState();
    const records = range(2).map(() =>
      createChangeRecord('issues', scenario.buildIssue()),
    );

    await scenario.applyRecords(records, SERVER_TIME - 500);

    expect(listIssues().map(issue => issue.updatedAt)).toEqual([
      updatedAt + 1,
      updatedAt + 2,
    ]);
  });
});

describe('issue numbers', () => {
  it.each([
    [
      [1, 1, 2],
      [1, 2, 3],
    ],
    [
      [4, 9],
      [4, 9],
    ],
    [
      [5, 2],
      [5, 6],
    ],
  ])(
    'turns the proposed numbers %j into %j',
    async (numbers, expectedNumbers) => {
      for (const number of numbers) {
        await applyIssue(scenario.buildIssue({ number }));
      }

      expect(listIssues().map(issue => issue.number)).toEqual(expectedNumbers);
    },
  );

  it('assigns a number once when a change is delivered twice', async () => {
    const issue = scenario.buildIssue();

    await applyIssue(issue);
    await applyIssue(issue);

    expect(listIssues()).toMatchObject([{ number: 1 }]);
  });
});

describe('a deleted assignee', () => {
  it('is removed from an issue that was assigned before', async () => {
    await applyIssue(scenario.buildIssue({ assigneeId: scenario.assignee.id }));

    await deleteAssignee();

    expect(listIssues()).toMatchObject([{ assigneeId: null }]);
  });

  it('is removed from an issue whose assignment arrives afterwards', async () => {
    await deleteAssignee();

    await applyIssue(scenario.buildIssue({ assigneeId: scenario.assignee.id }));

    expect(listIssues()).toMatchObject([{ assigneeId: null }]);
  });
});

describe('validation', () => {
  it.each(['', 'not JSON', '{}', JSON.stringify(range(101))])(
    'refuses malformed payload %#',
    async payload => {
      expect(await scenario.applyPayload(payload)).toEqual({
        status: 'malformed',
      });
    },
  );

  it('applies the valid records beside invalid ones', async () => {
    const valid = createChangeRecord('issues', scenario.buildIssue());

    const results = await scenario.applyRecords([
      null,
      { ...valid, collection: 'sync' },
      { ...valid, editedAt: {} },
      { ...valid, record: undefined },
      valid,
    ]);

    expect(results).toEqual([
      'invalid',
      'invalid',
      'invalid',
      'invalid',
      'applied',
    ]);
  });

  it.each([
    ['a blank title', { title: ' ' }],
    ['a long description', { description: 'a'.repeat(5001) }],
    ['an unknown status', { status: 'closed' }],
    ['an impossible date', { dueDate: '2027-02-30' }],
    ['a fractional number', { number: 1.5 }],
    ['a path as its id', { id: '../sync/state' }],
    ['an upper-case id', { id: 'ABCDEF00-0000-4000-8000-000000000000' }],
    ['the id of another group', { groupId: randomUUID() }],
  ])('refuses an issue with %s', async (_description, fields) => {
    const results = await applyIssue({ ...scenario.buildIssue(), ...fields });

    expect(results).toEqual(['invalid']);
  });

  const [circle] = CENTER_CIRCLE;

  it.each([
    [
      'the key of other media',
      { remoteKey: `${randomUUID()}_${randomUUID()}` },
    ],
    ['no width', { width: 0 }],
    ['a null mark', { markup: [null] }],
    ['an unknown tool', { markup: [{ ...circle, tool: 'text' }] }],
    ['an unknown colour', { markup: [{ ...circle, color: 'toString' }] }],
    [
      'a shape with one point',
      { markup: [{ ...circle, points: [{ x: 0, y: 0 }] }] },
    ],
    [
      'text as a coordinate',
      { markup: [{ ...circle, tool: 'pen', points: [{ x: '"/>', y: 0 }] }] },
    ],
    ['too many marks', { markup: range(2000).map(() => circle) }],
  ])('refuses a photo with %s', async (_description, fields) => {
    const issue = scenario.buildIssue();
    await applyIssue(issue);
    const photo = { ...scenario.buildPhoto({ issueId: issue.id }), ...fields };

    const results = await scenario.applyRecords([
      createChangeRecord('photos', photo),
    ]);

    expect(results).toEqual(['invalid']);
  });

  it('stores no unexpected field', async () => {
    await applyIssue({ ...scenario.buildIssue(), ownerId: 'author' });

    expect(listIssues()[0]).not.toHaveProperty('ownerId');
  });

  it('refuses a new record whose parent is absent', async () => {
    const results = await applyIssue(
      scenario.buildIssue({ projectId: randomUUID() }),
    );

    expect(results).toEqual(['missing_parent']);
  });

  it('refuses a previously synced record that no longer exists', async () => {
    const record = createChangeRecord('issues', scenario.buildIssue());

    const results = await scenario.applyRecords([
      { ...record, hasSynced: true },
    ]);

    expect(results).toEqual(['purged']);
  });
});
