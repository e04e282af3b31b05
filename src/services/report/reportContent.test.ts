import { addAssignee, addPhoto } from 'dev/sampleData/builders';
import { describeScope } from 'src/domain/reportLabels';
import type { ReportOptions } from 'src/types/report';
import { createReportContext, REPORT_DATE } from 'test/support/reportSupport';
import { collectAssigneeContents } from './assigneeContents';

function createSite() {
  const context = createReportContext();
  const { groupId } = context.project;
  const roofer = addAssignee(context, groupId);
  const plumber = addAssignee(context, groupId, { name: 'Flow Plumbing' });
  addAssignee(context, groupId, { name: 'Oak Joinery' });
  context.addIssue({
    title: 'Roof leaks',
    assigneeId: roofer.id,
    dueDate: '2027-01-07',
  });
  context.addIssue({ title: 'Trap leaks', assigneeId: plumber.id });
  context.addIssue({ assigneeId: roofer.id, status: 'complete' });
  context.addIssue();
  const rooferFilter = { kind: 'assignee', assigneeId: roofer.id } as const;
  return { ...context, rooferFilter };
}

it.each<[Partial<ReportOptions>, number[]]>([
  [{}, [1, 2, 3, 4]],
  [{ includeCompleted: false }, [1, 2, 4]],
  [{ filter: { kind: 'overdue' } }, [1]],
  [{ filter: { kind: 'not_complete' } }, [1, 2, 4]],
  [{ filter: { kind: 'unassigned' } }, [4]],
  [{ filter: { kind: 'complete' }, includeCompleted: false }, [3]],
  [{ searchText: 'leaks' }, [1, 2]],
  [{ searchText: 'crack', includeCompleted: false }, [4]],
])('selects for %j the issues %j', (options, expectedNumbers) => {
  const { issues } = createSite().collectContent(options);

  expect(issues.map(issue => issue.number)).toEqual(expectedNumbers);
});

it('counts the completed issues that are left out', () => {
  const content = createSite().collectContent({ includeCompleted: false });

  expect(content.omittedIssueCount).toBe(1);
});

it('does not call a report "All issues" when some are left out', () => {
  const content = createSite().collectContent({ includeCompleted: false });

  expect(describeScope(content)).toBe('Not complete');
});

it("reveals nothing about other contractors in a contractor's report", async () => {
  const { buildHtml, rooferFilter } = createSite();

  const html = await buildHtml({ filter: rooferFilter });

  expect(html).not.toMatch(/Flow Plumbing|Oak Joinery|Trap leaks|Not assigned/);
});

it('has no content for a deleted assignee', () => {
  const { actions, collectContent, rooferFilter } = createSite();

  actions.deleteAssignee(rooferFilter.assigneeId);

  expect(collectContent({ filter: rooferFilter })).toBeUndefined();
});

it('is unchanged by the upload of a photo', async () => {
  const context = createReportContext();
  const photo = await addPhoto(context, context.addIssue().id);
  const expectedContent = context.collectContent();

  context.actions.updatePhoto(photo.id, { remoteKey: 'key' });

  expect(context.collectContent()).toEqual(expectedContent);
});

describe('one report per assignee', () => {
  function collectSiteContents() {
    const { workspace, project, stores } = createSite();
    const settings = stores.settings.getState();
    return collectAssigneeContents(
      workspace,
      project.id,
      settings,
      REPORT_DATE,
    )!;
  }

  it('has a report for each assignee who has issues', () => {
    expect(collectSiteContents().contents).toMatchObject([
      { assigneeName: 'Acme Roofing', counts: { total: 2 } },
      { assigneeName: 'Flow Plumbing', counts: { total: 1 } },
    ]);
  });

  it('counts the unassigned issues', () => {
    expect(collectSiteContents().unassignedIssueCount).toBe(1);
  });
});
