import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** `packagePath` starts with the name of a package installed in scripts/. */
export function readPackageFile(packagePath: string): string {
  return readFileSync(join(__dirname, 'node_modules', packagePath), 'utf8');
}

/** Reads a tab-separated file with no header and no quoting. `columns` maps each field name to its column index. */
export function readPackageTsv<Field extends string>(
  packagePath: string,
  columns: Record<Field, number>,
): Record<Field, string>[] {
  const lines = readPackageFile(packagePath).trim().split('\n');
  return lines.map((line) => {
    const values = line.split('\t');
    const entries = Object.entries<number>(columns).map(([field, index]) => [field, values[index] ?? '']);
    return Object.fromEntries(entries) as Record<Field, string>;
  });
}

/** `projectPath` is relative to the repository root. */
export function writeProjectFile(projectPath: string, content: string | Buffer): void {
  const outputPath = join(__dirname, '..', projectPath);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
  console.log(`${projectPath}: ${Buffer.byteLength(content)} bytes`);
}
