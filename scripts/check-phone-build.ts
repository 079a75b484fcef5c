import { checkDevelopmentBundle, checkProductionBundles } from './phone-build/bundles.ts';
import { checkNativeProjects } from './phone-build/native-projects.ts';
import { checkSwiftSyntax } from './phone-build/watch.ts';

// Checks what can be checked without Xcode or the Android SDK. A failure does not stop the later checks.
for (const runCheck of [
  checkSwiftSyntax,
  checkNativeProjects,
  checkProductionBundles,
  checkDevelopmentBundle,
]) {
  await runCheck().catch((error: Error) => {
    console.error(`${runCheck.name} failed: ${error.message}`);
    process.exitCode = 1;
  });
}
