import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import { sumBy } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { BACKUP_EXCLUSION_FILE_NAME } from 'dev/standIns/nodeFileSystem';

// Imitates what each system copies from the document directory. Android follows
// the project's real rule files, and iOS the flags that the app has set.

interface Device {
  rootDirectory: string;
}

interface AndroidRule {
  domain: string;
  path: string;
  requireFlags?: string;
}

const ANDROID_RULE_SETS = {
  'Android 7 cloud': ['xml/backup_rules', 'full-backup-content'],
  'Android 9 cloud': ['xml-v28/backup_rules', 'full-backup-content'],
  'Android 9 transfer': ['xml-v28/backup_rules', 'full-backup-content'],
  'Android 12 cloud': ['xml/data_extraction_rules', 'cloud-backup'],
  'Android 12 transfer': ['xml/data_extraction_rules', 'device-transfer'],
} as const;

type AndroidSetName = keyof typeof ANDROID_RULE_SETS;
export type BackupSetName = AndroidSetName | 'iCloud';

export const CLOUD_SET_NAMES: BackupSetName[] = [
  'iCloud',
  'Android 7 cloud',
  'Android 9 cloud',
  'Android 12 cloud',
];
export const TRANSFER_SET_NAMES: BackupSetName[] = [
  'Android 9 transfer',
  'Android 12 transfer',
];

export function getSetPlatform(setName: BackupSetName) {
  return setName === 'iCloud' ? 'ios' : 'android';
}

function readAndroidRules(
  setName: AndroidSetName,
): Partial<Record<'include' | 'exclude', AndroidRule[]>> {
  const [fileName, elementName] = ANDROID_RULE_SETS[setName];
  const document = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => name === 'include' || name === 'exclude',
  }).parse(readFileSync(`android/app/src/main/res/${fileName}.xml`));
  return (document['data-extraction-rules'] ?? document)[elementName];
}

function filterByAndroidRules(paths: string[], setName: AndroidSetName) {
  const { include, exclude = [] } = readAndroidRules(setName);
  return paths.filter(path => {
    const isMatch = (rule: AndroidRule) =>
      rule.domain === 'file' &&
      (!rule.requireFlags || setName.endsWith('transfer')) &&
      `${path}/`.startsWith(rule.path.replace(/\/?$/, '/'));
    // Without an include rule, Android includes everything.
    return (include?.some(isMatch) ?? true) && !exclude.some(isMatch);
  });
}

function listFiles(directory: string, isFlagHonoured: boolean): string[] {
  if (
    isFlagHonoured &&
    existsSync(`${directory}/${BACKUP_EXCLUSION_FILE_NAME}`)
  ) {
    return [];
  }
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry =>
    entry.isDirectory()
      ? listFiles(`${directory}/${entry.name}`, isFlagHonoured).map(
          path => `${entry.name}/${path}`,
        )
      : entry.name,
  );
}

export function getDocumentPath({ rootDirectory }: Device, path: string) {
  return `${rootDirectory}/documents/${path}`;
}

/** Returns paths relative to the document directory. */
export function listBackupSet(device: Device, setName: BackupSetName) {
  const paths = listFiles(getDocumentPath(device, ''), setName === 'iCloud');
  return setName === 'iCloud' ? paths : filterByAndroidRules(paths, setName);
}

export function measureBackupSet(device: Device, setName: BackupSetName) {
  return sumBy(
    listBackupSet(device, setName),
    path => statSync(getDocumentPath(device, path)).size,
  );
}

/** Concatenates the files of the set, for searching. */
export function readBackupSet(device: Device, setName: BackupSetName) {
  return listBackupSet(device, setName)
    .map(path => readFileSync(getDocumentPath(device, path), 'latin1'))
    .join('\n');
}

export function copyBackupSet(
  source: Device,
  target: Device,
  setName: BackupSetName,
) {
  for (const path of listBackupSet(source, setName)) {
    cpSync(getDocumentPath(source, path), getDocumentPath(target, path));
  }
}
