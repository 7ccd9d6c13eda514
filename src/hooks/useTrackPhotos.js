import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {loadPhotos, selectPhotoRevision} from '../store/photosSlice';

/** Returns a track's photos, each with a displayable `uri`, or null while they load. */
export function useTrackPhotos(trackId) {
  const dispatch = useDispatch();
  const revision = useSelector(selectPhotoRevision);
  const [result, setResult] = useState({trackId: null, photos: null});

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadPhotos(trackId))
      // The track is still worth showing if its photos cannot be read.
      .catch(() => [])
      .then(photos => isCurrent && setResult({trackId, photos}));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, revision, trackId]);

  return result.trackId === trackId ? result.photos : null;
}
