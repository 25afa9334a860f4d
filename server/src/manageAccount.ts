import { runAccountCommand } from './features/account/runAccountCommand';
import { runCommand } from './runCommand';

runCommand(async () => console.log(await runAccountCommand(process.argv.slice(2), process.env)));
