// Usage: npm run -s replay:fixes -- FILE...
import {printFileReports} from './printFileReports';
import {replayFixFile} from './replayFixFile';

printFileReports('replay:fixes', replayFixFile);
