import {createRun} from '../../../dev/testing/factories';
import {addSearchText, searchRuns} from './search';

const runs = [
  createRun({name: 'Tegelberg', place: 'Füssen', region: 'Allgäu'}),
  createRun({name: 'Karwendelblick', place: 'Hinterriß', region: 'Rißtal'}),
  createRun({name: 'Gleirschalm', place: 'St. Sigmund', region: 'Sellrain'}),
  createRun({name: 'Elfer', place: 'Neustift', region: 'Stubaital'}),
  createRun({name: 'Auffangalm', place: 'Neustift', region: 'Stubaital'}),
].map(addSearchText);

const searchNames = query => searchRuns(runs, query).map(run => run.name);

describe('searchRuns', () => {
  it.each([
    ['fussen', 'Tegelberg'],
    ['Fuessen', 'Tegelberg'],
    ['FÜSSEN ', 'Tegelberg'],
    ['Fu\u0308ssen', 'Tegelberg'],
    ['allgau', 'Tegelberg'],
    ['hinterriss', 'Karwendelblick'],
    ['st sigmund', 'Gleirschalm'],
    ['St.Sigmund', 'Gleirschalm'],
    ['sankt sigmund', 'Gleirschalm'],
    ['elfer neustift', 'Elfer'],
    ['neustift, elfer', 'Elfer'],
  ])('matches "%s" to %s only', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('keeps every run for a blank query', () => {
    expect(searchNames('  ')).toHaveLength(runs.length);
  });

  it('treats pattern characters as text', () => {
    expect(searchNames('e*[')).toEqual([]);
  });
});
