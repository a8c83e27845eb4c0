import { checkAppBundles, checkFunctionsBundle } from '@/dev/release/bundles';
import { checkPermissions } from '@/dev/release/permissions';
import { runCommand } from '@/dev/services/runCommand';

runCommand(async () => {
  const problems = [...checkFunctionsBundle(), ...checkPermissions(), ...checkAppBundles()];
  console.log(problems.length === 0 ? 'The release builds pass every check.' : problems.join('\n'));
  return problems.length === 0 ? 0 : 1;
});
