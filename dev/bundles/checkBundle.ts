// Reads a production bundle's source maps, to prove that no tooling module is in it.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Bundle {
  directory: string;
  /** Must be among the sources, which shows that their paths are being read correctly. */
  entryModule: string;
}

const TOOLING_MODULE_PATTERN = /^(node_modules\/@loafbook\/)?(dev|test|bench)\//;

function listScripts(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.js'))
    .map((name) => path.join(directory, name));
}

/** Returns paths from the project's root. Metro writes "/core/…" and esbuild "../../core/…". */
function listModules(scriptPath: string, projectRoot: string): string[] {
  const mapPath = `${scriptPath}.map`;
  if (!existsSync(mapPath)) throw new Error(`${scriptPath} has no source map`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  return sources.map((source) => {
    const resolvedPath = path.resolve(path.dirname(mapPath), source);
    const isInProject = resolvedPath.startsWith(projectRoot + path.sep);
    return isInProject ? path.relative(projectRoot, resolvedPath) : source.replace(/^\//, '');
  });
}

/** Returns the module count. Throws if tooling is bundled, or if there is nothing to inspect. */
export function checkBundle({ directory, entryModule }: Bundle, projectRoot: string): number {
  const scripts = listScripts(path.join(projectRoot, directory));
  const modules = scripts.flatMap((script) => listModules(script, projectRoot));
  if (!modules.includes(entryModule)) {
    throw new Error(`No bundle in ${directory} contains ${entryModule}`);
  }
  const toolingModules = modules.filter((module) => TOOLING_MODULE_PATTERN.test(module));
  if (toolingModules.length > 0) {
    throw new Error(`${directory} contains tooling modules: ${toolingModules.join(', ')}`);
  }
  return modules.length;
}
