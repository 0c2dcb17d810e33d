import { runScript } from '../dev/tooling/processes';
import { runCommands } from './support/runCommands';

// The browser tests come first: they slow down as the emulator accumulates other tests' listeners.
runScript(() => runCommands([['playwright', 'test'], ['jest'], ['tsx', 'test/checkIndexes.ts']]));
