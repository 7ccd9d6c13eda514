import path from 'node:path';
import {createConfig} from './support/createConfig';

export default createConfig({
  testMatch: ['*.external.spec.js', 'day.spec.js'],
  region: {id: 'innsbruck', dataDirectory: path.join(__dirname, '../../shared/regions/innsbruck')},
});
