import PagerView from 'react-native-pager-view';

export function Pager({initialIndex = 0, isScrollEnabled = true, onIndexChange, style, children}) {
  return (
    <PagerView
      initialPage={initialIndex}
      onPageSelected={event => onIndexChange(event.nativeEvent.position)}
      scrollEnabled={isScrollEnabled}
      style={style}
    >
      {children}
    </PagerView>
  );
}
