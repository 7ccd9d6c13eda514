import {createSlice} from '@reduxjs/toolkit';
import {readFavoriteRunIds, writeFavorite} from '../data/database/favoriteRepository';

const slice = createSlice({
  name: 'favorites',
  initialState: [],
  reducers: {
    favoritesLoaded: (state, {payload: runIds}) => runIds,
  },
});

export const favoritesReducer = slice.reducer;
export const selectFavoriteRunIds = state => state.favorites;

export function loadFavorites() {
  return async (dispatch, getState, {database}) => {
    dispatch(slice.actions.favoritesLoaded(await readFavoriteRunIds(database)));
  };
}

export function setFavorite(runId, isFavorite) {
  return async (dispatch, getState, {database}) => {
    await writeFavorite(database, runId, isFavorite);
    await dispatch(loadFavorites());
  };
}
