import {
  mkdirSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';

/** Creates the missing parent directories. Returns `path`. */
export function writeTestFile(path: string, content: string | Buffer = 'data') {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  return path;
}

export function truncateFile(path: string, removedByteCount = 100) {
  truncateSync(path, statSync(path).size - removedByteCount);
}

export function replaceInFile(path: string, text: string, replacement: string) {
  writeFileSync(path, readFileSync(path, 'utf8').replaceAll(text, replacement));
}
