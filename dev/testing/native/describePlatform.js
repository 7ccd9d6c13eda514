import {Platform} from 'react-native';

export const IS_IOS = Platform.OS === 'ios';

/** Defines the suite only under the Jest preset of `platform`. */
export function describePlatform(platform, defineTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
