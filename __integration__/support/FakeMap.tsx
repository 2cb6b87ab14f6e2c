import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { MarkerView } from '../../src/components/map/MarkerView';

/** Lists the markers without a layout, and records the camera moves. */
export class FakeMap {
  moveCamera = jest.fn();

  View = createMapView(this.moveCamera);
}

function createMapView(moveCamera) {
  return function FakeMapView({ ref, markers, onTrainPress, onBackgroundPress }) {
    useImperativeHandle(ref, () => ({ moveCamera }));
    return (
      <View>
        <Pressable accessibilityLabel="Map background" onPress={onBackgroundPress} />
        {markers.map(({ id, appearance, accessibilityLabel }) => (
          <Pressable
            key={id}
            accessibilityLabel={accessibilityLabel}
            onPress={() => onTrainPress(id)}
          >
            <MarkerView appearance={appearance} />
          </Pressable>
        ))}
      </View>
    );
  };
}
