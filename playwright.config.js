import {createConfig} from './e2e/support/createConfig';

export default createConfig({testMatch: '*.spec.js', testIgnore: '*.external.spec.js'});
