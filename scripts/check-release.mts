// Refuses a release that still has a placeholder, or whose three version numbers differ.
import { readFileSync } from 'node:fs';
import { version } from '../package.json';
import { FEEDBACK_ADDRESS } from '../src/features/settings/feedbackAddress';

const holds = (file: string, text: string): boolean => readFileSync(file, 'utf8').includes(text);

const problems = [
  /[@.]example(?:\.\w+)?$/.test(FEEDBACK_ADDRESS) &&
    'Set the real feedback address in src/features/settings/feedbackAddress.ts.',
  !holds('android/app/build.gradle', `versionName "${version}"`) &&
    `Set versionName to ${version} in android/app/build.gradle.`,
  !holds('ios/OfflineQr.xcodeproj/project.pbxproj', `MARKETING_VERSION = ${version};`) &&
    `Set MARKETING_VERSION to ${version} in Xcode.`,
].filter(Boolean);

console.log(problems.join('\n') || `Version ${version} is ready.`);
process.exitCode = problems.length > 0 ? 1 : 0;
