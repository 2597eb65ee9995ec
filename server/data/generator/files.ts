import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../../..');

/** Reads a data file that one of this directory's packages ships. */
export function readPackageFile(relativePath: string): string {
  return readFileSync(path.join(import.meta.dirname, 'node_modules', relativePath), 'utf8');
}

/** Writes `text` to `relativePath` under the repository root, gzipped when the name ends in `.gz`. */
export function writeOutputFile(relativePath: string, text: string): void {
  const content = relativePath.endsWith('.gz') ? gzipSync(text, { level: 9 }) : Buffer.from(text);
  const outputPath = path.join(REPOSITORY_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
  console.log(`${relativePath}: ${content.length} bytes`);
}

export function formatTsv(rows: string[][]): string {
  return rows.map((columns) => `${columns.join('\t')}\n`).join('');
}
