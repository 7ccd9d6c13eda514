import {useEffect, useReducer, useRef, useState} from 'react';
import {PHONE_SIZES, PhoneFrame} from './PhoneFrame';
import {AppSection} from './sections/AppSection';
import {DisplaySection} from './sections/DisplaySection';
import {LocationSection} from './sections/LocationSection';
import {NetworkSection} from './sections/NetworkSection';
import {OtherAppsSection} from './sections/OtherAppsSection';
import {PermissionsSection} from './sections/PermissionsSection';
import {RouteSection} from './sections/RouteSection';
import {SensorsSection} from './sections/SensorsSection';
import {useCatalog} from './useCatalog';

const pageQuery = Object.fromEntries(new URLSearchParams(location.search));

const INITIAL_DISPLAY = {
  sizeName: 'medium',
  languageTag: null,
  textScale: Number(pageQuery.textScale ?? 1),
  colorScheme: 'light dark',
};

function createPhoneUrl({languageTag, textScale}) {
  const languageTags = languageTag ? [languageTag] : navigator.languages;
  const state = {languageTags, ...JSON.parse(pageQuery.state ?? '{}')};
  return `/phone?${new URLSearchParams({...pageQuery, textScale, state: JSON.stringify(state)})}`;
}

/** The app runs in a frame, so that its window has a phone's size and a reload is a relaunch. */
export function Simulator() {
  const frameRef = useRef(null);
  const [simulator, setSimulator] = useState(null);
  const [display, setDisplay] = useState(INITIAL_DISPLAY);
  const [isKilled, setIsKilled] = useState(false);
  const [, renderAgain] = useReducer(count => count + 1, 0);
  const catalog = useCatalog(simulator);
  const device = simulator?.device;

  useEffect(() => {
    const frame = frameRef.current;
    function handleLaunch() {
      setSimulator(frame.contentWindow.simulator);
      setIsKilled(false);
    }
    frame.addEventListener('launch', handleLaunch);
    return () => frame.removeEventListener('launch', handleLaunch);
  }, []);

  useEffect(() => device?.subscribe(renderAgain), [device]);

  function kill() {
    setIsKilled(true);
    return device.kill();
  }

  async function relaunch() {
    await kill();
    frameRef.current.contentWindow.location.reload();
  }

  async function reinstall() {
    await device.erase();
    await relaunch();
  }

  async function changeDisplay(changes) {
    const nextDisplay = {...display, ...changes};
    if (createPhoneUrl(nextDisplay) !== createPhoneUrl(display)) {
      await kill();
    }
    setDisplay(nextDisplay);
  }

  const isCovered = isKilled || device?.getState().isForeground === false;
  return (
    <>
      <PhoneFrame
        ref={frameRef}
        url={createPhoneUrl(display)}
        size={PHONE_SIZES[display.sizeName]}
        colorScheme={display.colorScheme}
      >
        {isCovered ? (
          <div className="home-screen">
            {isKilled ? 'Kufe is not running' : 'Kufe is in the background'}
            <button
              className="primary"
              onClick={isKilled ? relaunch : () => device.setForeground(true)}
            >
              Open Kufe
            </button>
          </div>
        ) : null}
      </PhoneFrame>
      <main className="panel">
        <h1>Device simulator</h1>
        {device ? (
          <div className="sections">
            <RouteSection device={device} runs={catalog?.runs ?? []} />
            <LocationSection device={device} />
            <SensorsSection device={device} />
            <NetworkSection device={device} />
            <AppSection
              device={device}
              onKill={kill}
              onRelaunch={relaunch}
              onReinstall={reinstall}
            />
            <PermissionsSection device={device} />
            <DisplaySection display={display} onChange={changeDisplay} />
            <OtherAppsSection device={device} />
          </div>
        ) : null}
      </main>
    </>
  );
}
