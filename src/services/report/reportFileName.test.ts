import { createReportContext } from 'test/support/reportSupport';
import { getReportFileName } from './reportFileName';

function createContent(name: string, assigneeName: string | null = null) {
  const content = createReportContext().collectContent();
  content.project.name = name;
  content.assigneeName = assigneeName;
  if (assigneeName) {
    content.options.filter = { kind: 'assignee', assigneeId: 'id' };
  }
  return content;
}

it('names the project, the assignee and the date', () => {
  const content = createContent('Level 2', 'Acme Roofing');

  expect(getReportFileName(content, 'pdf')).toBe(
    'Level 2 - Acme Roofing - 2027-01-08.pdf',
  );
});

it.each([
  ['Flat 3/4: 100% "final"', 'Flat 3-4 100% final'],
  ['../../etc', '-..-etc'],
  ['.hidden', 'hidden'],
  ['Łódź 壁 🔧', 'Łódź 壁 🔧'],
  ['a\u202Efdp.exe', 'afdp.exe'],
  ['???', 'Report'],
])('writes the project name %j as %j', (projectName, expectedName) => {
  expect(getReportFileName(createContent(projectName), 'csv')).toBe(
    `${expectedName} - 2027-01-08.csv`,
  );
});

it.each(['W', '壁', '🔧'])('fits long names of %s in 255 bytes', character => {
  const name = character.repeat(80);

  const fileName = getReportFileName(
    createContent(name, name),
    'pdf',
    'Part 100 of 100',
  );

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
