import {useCallback, useState} from 'react';

/** Returns a view's height, and the `onLayout` handler that measures it. */
export function useMeasuredHeight(estimatedHeight) {
  const [height, setHeight] = useState(estimatedHeight);
  // A hidden screen can report a height of 0.
  const onLayout = useCallback(
    ({nativeEvent}) => setHeight(previous => nativeEvent.layout.height || previous),
    [],
  );
  return [height, onLayout];
}
