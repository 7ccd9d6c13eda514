import {Pressable, View} from 'react-native';

/** Stands in for the map in Jest. `mapQueries.js` reads its props and fires its callbacks. */
export function TestMapView({markers, ...props}) {
  return (
    <View testID="map-view" {...props}>
      {markers.map(({id, label, content, onPress}) => (
        <Pressable key={id} role="button" aria-label={label} onPress={() => onPress()}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
