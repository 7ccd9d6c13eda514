import {useRef, useState} from 'react';
import {dragAlignment} from '../../domain/instruments/peakProjection';

const NO_ALIGNMENT = {headingDeg: 0, pitchDeg: 0};

/** Lets a one-finger drag on the view that spreads `responderProps` correct the camera's pose. */
export function useAlignment(viewport) {
  const [alignment, setAlignment] = useState(NO_ALIGNMENT);
  const dragStartRef = useRef(null);

  function handleGrant({nativeEvent: {identifier, pageX, pageY}}) {
    dragStartRef.current = {identifier, pageX, pageY, alignment};
  }

  function handleMove({nativeEvent: {identifier, pageX, pageY}}) {
    const start = dragStartRef.current;
    if (identifier === start.identifier) {
      const offset = {dx: pageX - start.pageX, dy: pageY - start.pageY};
      setAlignment(dragAlignment(start.alignment, offset, viewport));
    }
  }

  return {
    alignment,
    isAligned: alignment.headingDeg !== 0 || alignment.pitchDeg !== 0,
    resetAlignment: () => setAlignment(NO_ALIGNMENT),
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: handleGrant,
      onResponderMove: handleMove,
      onResponderRelease: handleMove,
    },
  };
}
