import {readSettings, writeSettings} from '../../src/data/settingsRepository';

/** Stores the settings of a user who has confirmed the first launch notice. */
export async function acknowledgeNotice({settingsStorage}) {
  const settings = await readSettings(settingsStorage);
  await writeSettings(settingsStorage, {...settings, noticeAcknowledged: true});
}
