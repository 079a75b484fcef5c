import { posix } from 'node:path';

import { transformSync } from 'esbuild';

const RELATIVE_IMPORT_PATTERN = /(?<=(?:from |import |require\()")\.[^"]*/g;
/** Also matches an export list of local names, which cannot be told from a list of imported ones. */
const REEXPORT_PATTERN = /^export [*{]/m;

export interface SourceFile {
  path: string;
  content: string;
}

/** Removes what an import can omit from `path`: the extension, the platform and `index`. */
function getModuleId(path: string): string {
  return path.replace(/(\/index)?((\.(ios|android|native))?\.[cm]?[jt]sx?|\/)?$/, '');
}

/** Returns the code of `file` without types, because an import of types is not evaluated. */
function removeTypes({ path, content }: SourceFile): string {
  return transformSync(content, { loader: path.endsWith('.ts') ? 'ts' : 'tsx' }).code;
}

/** Returns the paths of the `files` that re-export and that import themselves through relative imports. */
export function findCyclicReexports(files: SourceFile[]): string[] {
  const modules = files.map((file) => ({ path: file.path, code: removeTypes(file) }));
  const importIdsByModuleId = new Map(
    modules.map(({ path, code }) => [
      getModuleId(path),
      code.match(RELATIVE_IMPORT_PATTERN)?.map((specifier) => getModuleId(posix.join(path, '..', specifier))),
    ]),
  );

  function isInCycle(moduleId: string): boolean {
    const reachableIds = new Set(importIdsByModuleId.get(moduleId));
    // Iteration over a Set also visits the entries that the loop adds.
    for (const reachableId of reachableIds)
      for (const importId of importIdsByModuleId.get(reachableId) ?? []) reachableIds.add(importId);
    return reachableIds.has(moduleId);
  }

  return modules
    .filter(({ path, code }) => REEXPORT_PATTERN.test(code) && isInCycle(getModuleId(path)))
    .map(({ path }) => path);
}
