import {createSlice} from '@reduxjs/toolkit';
import {listPhotos} from '../data/database/photoRepository';
import {removePhoto, storePhoto} from '../data/photoStorage';
import {choosePhotoPosition} from '../domain/tracks/photoPosition';
import {selectOpenTrack} from './recordingSlice';
import {loadTracks} from './tracksSlice';

// Photos load per track. The revision tells their readers to load them again.
const slice = createSlice({
  name: 'photos',
  initialState: {revision: 0},
  reducers: {
    photosChanged: state => ({revision: state.revision + 1}),
  },
});
const {photosChanged} = slice.actions;

export const photosReducer = slice.reducer;
export const selectPhotoRevision = state => state.photos.revision;

/** Resolves with a track's photos, each with a `uri` that an Image can show. */
export function loadPhotos(trackId) {
  return async (dispatch, getState, {database, files}) => {
    const photos = await listPhotos(database, trackId);
    return photos.map(photo => ({
      ...photo,
      uri: files.getDisplayUri(`${files.documentsDirectory}/${photo.fileUri}`),
    }));
  };
}

/** Geotags the JPEG at `temporaryPath` and moves it into the open track. */
export function addPhoto(temporaryPath) {
  return async (dispatch, getState, services) => {
    const {files, locationWatch, recorder} = services;
    try {
      const track = selectOpenTrack(getState());
      if (track === null) {
        throw new Error('addPhoto needs a track in the state recording or paused.');
      }
      const lastPoint = recorder.getPoints()[track.pointCount - 1];
      const position = choosePhotoPosition(track, locationWatch.getLastFix(), lastPoint);
      await storePhoto(services, {
        trackId: track.id,
        temporaryPath,
        position,
        takenAtMs: Date.now(),
      });
    } catch (error) {
      await files.remove(temporaryPath);
      throw error;
    }
    dispatch(photosChanged());
  };
}

export function deletePhoto(photo) {
  return async (dispatch, getState, services) => {
    await removePhoto(services, photo);
    dispatch(photosChanged());
    await dispatch(loadTracks());
  };
}
