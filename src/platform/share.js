import {Platform} from 'react-native';
import Share, {Social} from 'react-native-share';

import {convertPathToUrl} from './files';

const IOS_NO_ACCOUNT_CODE = 'com.rnshare';

async function openShareSheet(options) {
  await Share.open({...options, failOnCancel: false});
}

async function composeEmail({subject, body, paths}) {
  const mail = {subject, message: body, urls: paths.map(convertPathToUrl)};
  if (Platform.OS === 'android') {
    // The library's e-mail target is Gmail only. The chooser offers every mail app.
    await openShareSheet({...mail, title: subject});
    return 'opened';
  }
  try {
    await Share.shareSingle({...mail, social: Social.Email});
    return 'opened';
  } catch (error) {
    if (error.code === IOS_NO_ACCOUNT_CODE) {
      return 'noAccount';
    }
    throw error;
  }
}

/** @type {import('../services/contracts').Share} */
export const share = {
  composeEmail,
  shareFiles: ({title, paths}) =>
    openShareSheet({title, subject: title, urls: paths.map(convertPathToUrl)}),
  shareText: text => openShareSheet({message: text}),
};
