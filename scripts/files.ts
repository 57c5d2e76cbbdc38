import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** `packagePath` starts with the name of a package installed in scripts/. */
export function readPackageFile(packagePath: string): string {
  return readFileSync(join(__dirname, 'node_modules', packagePath), 'utf8');
}

/** `projectPath` is relative to the repository root. */
export function writeProjectFile(projectPath: string, content: string | Buffer): void {
  const outputPath = join(__dirname, '..', projectPath);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
  console.log(`${projectPath}: ${Buffer.byteLength(content)} bytes`);
}
