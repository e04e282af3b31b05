import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { addAssignee } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { companySchema, reportTextsSchema } from 'src/domain/reportSchemas';
import { parseInput } from 'src/domain/schemas';
import { createCompanyLogo } from 'src/services/report/companyLogo';
import {
  collectReportContent,
  getDefaultReportOptions,
} from 'src/services/report/reportContent';
import type { ServiceContext } from 'src/services/serviceContext';
import type { IssueFilter } from 'src/types/filters';
import type { PhotoContent } from 'src/types/records';
import type { ReportContent, ReportScope } from 'src/types/report';
import type { Fixture } from './fixture';

type FixturePhoto = Fixture['issues'][number]['photos'][number];

const MISSING_PHOTO_SIZE = { width: 2048, height: 1536 };

/** An absent file gives a record without an original, as before a download. */
async function importPhoto(
  { adapters, photos, stores }: ServiceContext,
  { path, markup, isAfter }: FixturePhoto,
): Promise<PhotoContent> {
  const photo = (await adapters.files.exists(path))
    ? await photos.importPhoto(stores.workspaces.getActive(), path)
    : {
        id: randomUUID(),
        createdAt: adapters.clock.now(),
        ...MISSING_PHOTO_SIZE,
      };
  return { ...photo, markup, isAfter };
}

async function createRecords(
  context: ServiceContext,
  fixture: Fixture,
): Promise<ReportScope> {
  const { actions } = context;
  const group = actions.createGroup(fixture.groupName);
  const project = actions.createProject(group.id, fixture.project);
  const getAssigneeId = memoize(
    (name: string) => addAssignee(context, group.id, { name }).id,
  );
  const photoLists = await Promise.all(
    fixture.issues.map(({ photos }) =>
      Promise.all(photos.map(photo => importPhoto(context, photo))),
    ),
  );
  fixture.issues.forEach((fields, index) => {
    const assigneeId = fields.assignee ? getAssigneeId(fields.assignee) : null;
    const issue = actions.createIssue(project.id, { ...fields, assigneeId });
    photoLists[index].forEach(photo => actions.addPhoto(issue.id, photo));
  });

  const { searchText } = fixture.report;
  const { kind, assignee } = fixture.report.filter;
  const filter: IssueFilter =
    kind === 'assignee'
      ? { kind, assigneeId: getAssigneeId(assignee ?? '') }
      : { kind };
  return { projectId: project.id, filter, searchText };
}

/** Enters `fixture` as a premium user, and returns the content of its report. */
export async function loadFixture(
  context: ServiceContext,
  fixture: Fixture,
): Promise<ReportContent> {
  const { settings, workspaces, time } = context.stores;
  const { includeCompleted, photoSize, paperSize } = fixture.report;
  const { companyName } = parseInput(companySchema, fixture);
  setCachedPremium(context, true);
  settings.update({ companyName, includeCompleted, photoSize, paperSize });
  if (fixture.logoPath) {
    await createCompanyLogo(context).importLogo(fixture.logoPath);
  }
  const scope = await createRecords(context, fixture);
  const defaults = getDefaultReportOptions(settings.getState(), scope);
  const texts = parseInput(reportTextsSchema, {
    ...defaults,
    ...fixture.report,
  });
  return collectReportContent(
    workspaces.getActive(),
    { ...defaults, ...texts },
    time.getState().today,
  )!;
}
