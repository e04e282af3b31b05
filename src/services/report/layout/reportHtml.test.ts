import { range } from 'es-toolkit';
import { addAssignee, addPhoto } from 'dev/sampleData/builders';
import { toTimestamp } from 'src/domain/dates';
import { createReportContext, SIGNATURE } from 'test/support/reportSupport';

function createContextWithIssues(issueCount: number) {
  const context = createReportContext();
  range(1, issueCount + 1).forEach(number =>
    context.addIssue({ title: `Defect ${number}` }),
  );
  return context;
}

describe('cover', () => {
  it.each([
    'Northgate Surveys',
    'Handover report Level 2 Block A',
    'Date 8 January 2027',
    'Prepared by Site team',
    'Showing 1 issue All issues',
    'Summary Nearly ready.',
  ])('shows "%s"', async expectedText => {
    const [cover] = await createContextWithIssues(1).buildPageTexts({
      companyName: 'Northgate Surveys',
      title: 'Handover report',
      preparedBy: 'Site team',
      summary: 'Nearly ready.',
    });

    expect(cover).toContain(expectedText);
  });

  it('counts the issues by status', async () => {
    const { addIssue, buildPageTexts } = createReportContext();
    addIssue();
    addIssue({ dueDate: '2027-01-07' });
    addIssue({ status: 'in_progress' });
    addIssue({ status: 'complete' });

    const [cover] = await buildPageTexts();

    expect(cover).toContain('2 Open 1 In progress 1 Complete 1 Overdue 25%');
  });

  it('names the search text', async () => {
    const context = createContextWithIssues(1);

    const [cover] = await context.buildPageTexts({ searchText: 'defect' });

    expect(cover).toContain('matching “defect”');
  });

  it('continues a long summary on the next page', async () => {
    const summary = 'Line\n'.repeat(40);

    const pages = await createContextWithIssues(1).buildPageTexts({ summary });

    expect(pages[1]).toMatch(/^Summary \(continued\) Line/);
  });
});

describe('index', () => {
  it.each([
    [8, false],
    [9, true],
  ])('with %i issues is present: %s', async (issueCount, hasIndex) => {
    const pages = await createContextWithIssues(issueCount).buildPageTexts();

    expect(pages[1].startsWith('Index')).toBe(hasIndex);
  });

  it('gives the page on which each issue starts', async () => {
    const numbers = range(1, 71);

    const pages = await createContextWithIssues(70).buildPageTexts();

    const rows = [...pages.join(' ').matchAll(/Not assigned – Open (\d+)/g)];
    const expectedPageNumbers = numbers.map(
      number =>
        pages.findIndex(page => page.includes(`Defect ${number} Open`)) + 1,
    );
    expect(rows.map(row => Number(row[1]))).toEqual(expectedPageNumbers);
  });
});

describe('issue', () => {
  it('shows every field', async () => {
    const context = createReportContext();
    context.addIssue({
      title: 'Trap leaks',
      description: 'Remake the joint.',
      location: 'En suite',
      priority: 'high',
      dueDate: '2027-01-05',
      assigneeId: addAssignee(context, context.project.groupId).id,
    });

    const pages = await context.buildPageTexts();

    expect(pages[1]).toContain(
      '1 Trap leaks Overdue Open Location En suite Assignee Acme Roofing Priority High Due 5 Jan 2027 Remake the joint.',
    );
  });

  it('shows the completion date', async () => {
    const context = createReportContext();
    context.adapters.clock.now = () => toTimestamp('2027-01-06', '12:00');
    context.addIssue({ status: 'complete' });

    const pages = await context.buildPageTexts();

    expect(pages[1]).toContain('Completed 6 Jan 2027');
  });

  it('labels and dates an after photo', async () => {
    const context = createReportContext();
    await addPhoto(context, context.addIssue().id, {
      isAfter: true,
      createdAt: toTimestamp('2027-01-07', '12:00'),
    });

    const pages = await context.buildPageTexts();

    expect(pages[1]).toContain('After · 7 Jan 2027');
  });

  it('continues under its number when it is longer than a page', async () => {
    const context = createReportContext();
    context.addIssue({ description: 'Repoint\n'.repeat(60) });

    const pages = await context.buildPageTexts();

    expect(pages[2]).toMatch(/^#1 \(continued\)/);
  });
});

it('numbers every page', async () => {
  const pages = await createContextWithIssues(1).buildPageTexts();

  expect(pages).toEqual([
    expect.stringMatching(/Page 1 of 2$/),
    expect.stringMatching(/Page 2 of 2$/),
  ]);
});

it.each([
  ['signed', SIGNATURE, true],
  ['unsigned', null, false],
])(
  'has a sign-off block only with a signature: %s',
  async (_name, signature, hasSignOff) => {
    const pages = await createContextWithIssues(1).buildPageTexts({
      signature,
    });

    expect(pages[1].includes('Sign-off')).toBe(hasSignOff);
  },
);

it('creates no element from the text of any field', async () => {
  const text = '</title><img src="x"><script>';
  const context = createReportContext();
  const { actions, project } = context;
  actions.renameGroup(project.groupId, text);
  actions.updateProject(project.id, {
    name: text,
    siteAddress: text,
    reference: text,
  });
  const assignee = addAssignee(context, project.groupId, { name: text });
  for (const index of range(9)) {
    context.addIssue({
      title: text,
      description: text,
      location: text,
      assigneeId: index === 0 ? null : assignee.id,
    });
  }

  const html = await context.buildHtml({
    title: text,
    companyName: text,
    preparedBy: text,
    summary: text,
    searchText: text,
  });

  expect(html).not.toMatch(/<script|<img/);
});
