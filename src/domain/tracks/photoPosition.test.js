import {choosePhotoPosition} from './photoPosition';

const TRACK = {createdAtMs: 1000};
const POINT = {lat: 47.1, lon: 11.1, timeMs: 5000};
const createFix = timestampMs => ({lat: 47.2, lon: 11.2, timestampMs});

it('uses the latest fix', () => {
  expect(choosePhotoPosition(TRACK, createFix(6000), POINT)).toEqual({lat: 47.2, lon: 11.2});
});

it("uses the track's last point without a fix", () => {
  expect(choosePhotoPosition(TRACK, null, POINT)).toEqual({lat: 47.1, lon: 11.1});
});

it('gives no position for a track without points and a fix from before its start', () => {
  expect(choosePhotoPosition(TRACK, createFix(500), undefined)).toBeNull();
});
