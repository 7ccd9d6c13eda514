import {Children, useLayoutEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

export function Pager({initialIndex = 0, onIndexChange, style, children}) {
  const scrollViewRef = useRef(null);
  const indexRef = useRef(initialIndex);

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

  return (
    <View style={style}>
      <ScrollView
        ref={scrollViewRef}
        testID="pager"
        horizontal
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
  pageContent: {position: 'absolute', inset: 0, display: 'grid'},
});
