export {ElevationProfile} from './ElevationProfile';
