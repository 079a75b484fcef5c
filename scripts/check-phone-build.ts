import { checkDevelopmentBundle, checkProductionBundles } from './phone-build/bundles.ts';
import { checkPermissions } from './phone-build/permissions.ts';

// Checks what can be checked without Xcode or the Android SDK. Each step throws on failure.
await checkPermissions();
await checkProductionBundles();
await checkDevelopmentBundle();
