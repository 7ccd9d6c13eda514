import PagerView from 'react-native-pager-view';

export function Pager({initialIndex = 0, onIndexChange, style, children}) {
  return (
    <PagerView
      initialPage={initialIndex}
      onPageSelected={event => onIndexChange(event.nativeEvent.position)}
      style={style}
    >
      {children}
    </PagerView>
  );
}
