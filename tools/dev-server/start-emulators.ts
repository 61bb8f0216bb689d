import { runCommand } from '../run-command';
import { assertEmulatorsCanStart, runWithEmulators } from './emulators';

runCommand(async () => {
  await assertEmulatorsCanStart();
  await runWithEmulators({}, (shutdownRequest) => shutdownRequest);
});
