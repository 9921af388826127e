// `npm run --silent manage -- <command>`
import { runManageCommand } from './server';

process.exit(runManageCommand(process.argv.slice(2)));
