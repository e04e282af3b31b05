import { addDays } from 'src/domain/dates';
import type { ServiceContext } from 'src/services/serviceContext';
import type { Mark } from 'src/types/markup';
import type { IssueFields, Project } from 'src/types/records';
import {
  addAssignee,
  addIssue,
  addPhoto,
  addProject,
  CENTER_CIRCLE,
} from './builders';
import type { SampleScene } from './sampleImages';

const ASSIGNEES = [
  {
    name: 'Acme Roofing',
    trade: 'Roofing',
    email: 'roofing@example.com',
    phone: '01632 960001',
  },
  { name: 'Flow Plumbing', trade: 'Plumbing', email: 'plumbing@example.com' },
  { name: 'Oak Joinery', trade: 'Joinery', phone: '01632 960003' },
  { name: 'Square Tiling', trade: 'Tiling', email: 'tiling@example.com' },
];

const ARROW: Mark[] = [
  {
    tool: 'arrow',
    color: 'red',
    points: [
      { x: 0.8, y: 0.86 },
      { x: 0.53, y: 0.76 },
    ],
  },
];
const RECTANGLE: Mark[] = [
  {
    tool: 'rectangle',
    color: 'yellow',
    points: [
      { x: 0.3, y: 0.3 },
      { x: 0.68, y: 0.72 },
    ],
  },
];

interface SampleIssue extends Partial<IssueFields> {
  scene: SampleScene;
  markup: Mark[];
  trade?: string;
  dueInDays?: number;
}

const LEVEL_ISSUES: SampleIssue[] = [
  {
    title: 'Water stain on ceiling tile',
    description:
      'Damp to the touch. Find and repair the leak above, then fit a new tile.',
    location: 'Bathroom',
    priority: 'high',
    scene: 'stain',
    markup: CENTER_CIRCLE,
    trade: 'Roofing',
    dueInDays: -3,
  },
  {
    title: 'Basin trap leaks',
    description: 'Remake the lower joint and test with a full basin.',
    location: 'En suite',
    priority: 'high',
    status: 'in_progress',
    scene: 'pipe',
    markup: ARROW,
    trade: 'Plumbing',
    dueInDays: 4,
  },
  {
    title: 'Crack in plaster',
    description: 'Cut back, fill, sand and repaint the wall.',
    location: 'Lounge',
    scene: 'crack',
    markup: CENTER_CIRCLE,
    dueInDays: 7,
  },
  {
    title: 'Wall tile cracked',
    location: 'Bathroom',
    priority: 'low',
    status: 'complete',
    scene: 'tile',
    markup: RECTANGLE,
    trade: 'Tiling',
    dueInDays: -2,
  },
  {
    title: 'Door edge split at lock',
    location: 'Store',
    scene: 'door',
    markup: CENTER_CIRCLE,
    trade: 'Joinery',
    dueInDays: -1,
  },
  {
    title: 'Open joints below parapet',
    location: 'Balcony',
    scene: 'brick',
    markup: RECTANGLE,
    trade: 'Roofing',
    dueInDays: 0,
  },
];

const EXTERNAL_ISSUES: SampleIssue[] = [
  {
    title: 'Stepped crack in brickwork',
    location: 'Bin store',
    scene: 'brick',
    markup: CENTER_CIRCLE,
    dueInDays: 14,
  },
  {
    title: 'Render cracked',
    location: 'Entrance',
    status: 'complete',
    scene: 'crack',
    markup: RECTANGLE,
  },
];

/** Creates one group within the free limits. Returns its main project. */
export async function loadSampleData(
  context: ServiceContext,
): Promise<Project> {
  const { stores } = context;
  const siteAddress = '14 Mill Lane';
  const level = addProject(context, { siteAddress, reference: 'BA-02' });
  const { groupId } = level;
  const external = addProject(context, {
    groupId,
    name: 'External works',
    siteAddress,
    reference: 'BA-EX',
  });
  const assignees = ASSIGNEES.map(fields =>
    addAssignee(context, groupId, fields),
  );

  async function addSampleIssue(
    projectId: string,
    sample: SampleIssue,
  ): Promise<void> {
    const { scene, markup, trade, dueInDays, ...fields } = sample;
    const issue = addIssue(context, projectId, {
      ...fields,
      assigneeId:
        assignees.find(assignee => assignee.trade === trade)?.id ?? null,
      dueDate:
        dueInDays === undefined
          ? null
          : addDays(stores.time.getState().today, dueInDays),
    });
    await addPhoto(context, issue.id, { scene, markup });
  }

  await Promise.all([
    ...LEVEL_ISSUES.map(sample => addSampleIssue(level.id, sample)),
    ...EXTERNAL_ISSUES.map(sample => addSampleIssue(external.id, sample)),
  ]);
  stores.settings.update({ companyName: 'Northgate Surveys' });
  stores.workspaces.getActive().metadata.update({ lastProjectId: level.id });
  return level;
}
