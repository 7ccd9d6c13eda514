import {useMemo, useState} from 'react';
import {PanResponder} from 'react-native';
import {dragAlignment} from '../../domain/instruments/peakProjection';

const NO_ALIGNMENT = {headingDeg: 0, pitchDeg: 0};

/** Lets a drag on the view that spreads `panHandlers` correct the camera's pose. */
export function useAlignment(viewport) {
  const [alignment, setAlignment] = useState(NO_ALIGNMENT);

  const {panHandlers} = useMemo(() => {
    let previousOffset = null;
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderGrant() {
        previousOffset = {dx: 0, dy: 0};
      },
      onPanResponderMove(event, {dx, dy}) {
        const step = {dx: dx - previousOffset.dx, dy: dy - previousOffset.dy};
        previousOffset = {dx, dy};
        setAlignment(current => dragAlignment(current, step, viewport));
      },
    });
  }, [viewport]);

  return {
    alignment,
    isAligned: alignment !== NO_ALIGNMENT,
    resetAlignment: () => setAlignment(NO_ALIGNMENT),
    panHandlers,
  };
}
