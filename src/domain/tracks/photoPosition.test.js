import {choosePhotoPosition} from './photoPosition';

const TRACK = {createdAtMs: 1000};
const POINT = {lat: 47.1, lon: 11.1, timeMs: 5000};
const createFix = timestampMs => ({lat: 47.2, lon: 11.2, accuracyM: 5, timestampMs});

it('uses the latest fix', () => {
  expect(choosePhotoPosition(TRACK, createFix(6000), POINT)).toEqual({lat: 47.2, lon: 11.2});
});

it("uses the track's last point without a fix", () => {
  expect(choosePhotoPosition(TRACK, null, POINT)).toEqual({lat: 47.1, lon: 11.1});
});

it('gives no position for a track without points and a fix from before its start', () => {
  expect(choosePhotoPosition(TRACK, createFix(500), undefined)).toBeNull();
});

it.each([
  ['at (0, 0)', {lat: 0, lon: 0}],
  ['with an accuracy of 2 km', {accuracyM: 2000}],
])("prefers the track's last point to a fix %s", (_, fault) => {
  const fix = {...createFix(6000), ...fault};

  expect(choosePhotoPosition(TRACK, fix, POINT)).toEqual({lat: 47.1, lon: 11.1});
});
