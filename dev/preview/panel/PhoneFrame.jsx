import {useSyncExternalStore} from 'react';

export const PHONE_SIZES = {
  small: {width: 320, height: 568, radius: 8},
  medium: {width: 390, height: 844, radius: 44},
  large: {width: 430, height: 932, radius: 50},
};

const BEZEL_AND_MARGIN_PX = 54;

function subscribeToResize(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** Draws the phone, reduced to fit the window. `children` cover its screen. */
export function PhoneFrame({ref, url, size, colorScheme, children}) {
  const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
  const variables = {
    '--screen-width': `${size.width}px`,
    '--screen-height': `${size.height}px`,
    '--screen-radius': `${size.radius}px`,
    '--scale': Math.min(1, windowHeight / (size.height + BEZEL_AND_MARGIN_PX)),
  };
  // A frame's `prefers-color-scheme` follows the `color-scheme` of its element.
  const frameStyle = {colorScheme};

  return (
    <div className="stage" style={variables}>
      <div className="phone">
        <div className="screen">
          <iframe ref={ref} title="Kufe" src={url} style={frameStyle} />
          {children}
        </div>
      </div>
    </div>
  );
}
