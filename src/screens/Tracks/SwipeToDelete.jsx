import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {IconBadge} from '../../components/IconBadge';
import {createStyleHook} from '../../theme';

const ACTION_WIDTH = 88;

/** Calls `onDelete` when `children` are swiped to the left, and slides them back. */
export function SwipeToDelete({itemId, onDelete, children}) {
  const styles = useStyles();
  const swipeableRef = useRef(null);

  // The list reuses a row for other items.
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <IconBadge icon={Trash} tone="danger" size={52} />
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      rightThreshold={0.75 * ACTION_WIDTH}
      overshootFriction={4}
      renderRightActions={renderAction}
      onSwipeableWillOpen={onDelete}
      onSwipeableOpen={() => swipeableRef.current?.close()}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  container: {overflow: 'visible', marginBottom: spacing.md},
  action: {width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center'},
}));
