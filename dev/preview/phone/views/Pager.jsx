import {Children, useLayoutEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

const MIN_DRAG_DISTANCE_PX = 40;

export function Pager({initialIndex = 0, isScrollEnabled = true, onIndexChange, style, children}) {
  const scrollViewRef = useRef(null);
  const indexRef = useRef(initialIndex);
  const dragStartXRef = useRef(0);

  useLayoutEffect(() => {
    const element = scrollViewRef.current.getScrollableNode();
    element.scrollLeft = indexRef.current * element.clientWidth;
  }, []);

  function handleScroll({nativeEvent: {contentOffset, layoutMeasurement}}) {
    const index = Math.round(contentOffset.x / layoutMeasurement.width);
    if (Number.isInteger(index) && index !== indexRef.current) {
      indexRef.current = index;
      onIndexChange(index);
    }
  }

  function handleMouseDown({clientX}) {
    dragStartXRef.current = clientX;
  }

  // A browser scrolls by touch, but not by a drag of the mouse.
  function handleMouseUp({clientX}) {
    const distancePx = dragStartXRef.current - clientX;
    if (isScrollEnabled && Math.abs(distancePx) >= MIN_DRAG_DISTANCE_PX) {
      const element = scrollViewRef.current.getScrollableNode();
      element.scrollBy({left: Math.sign(distancePx) * element.clientWidth, behavior: 'smooth'});
    }
  }

  return (
    <View style={style} onMouseDown={handleMouseDown} onMouseUp={handleMouseUp}>
      <ScrollView
        ref={scrollViewRef}
        testID="pager"
        horizontal
        scrollEnabled={isScrollEnabled}
        tabIndex={0}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {Children.map(children, page => (
          <View style={styles.page}>
            <View style={styles.pageContent}>{page}</View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: {scrollSnapType: 'x mandatory'},
  content: {width: '100%', height: '100%'},
  page: {width: '100%', scrollSnapAlign: 'start', scrollSnapStop: 'always'},
  // The phone's pager stretches each page's root view to its own size.
  pageContent: {position: 'absolute', inset: 0, display: 'grid', alignContent: 'stretch'},
});
