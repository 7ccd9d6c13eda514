import {checkPrerequisites} from './prerequisites.mjs';
import {runScript} from './SetupError.mjs';

await runScript(checkPrerequisites);
