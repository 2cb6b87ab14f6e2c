import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { GoogleMapView, PADDING_DELAY_MS, TILE_TIMEOUT_MS } from '../GoogleMapView';
import { VIEW_TRACKING_DURATION_MS } from '../GoogleMarker';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class FakeMapView extends Component {
    animateCamera = jest.fn();
    setCamera = jest.fn();
    getCamera = jest.fn(async () => ({ zoom: 9.5 }));

    render() {
      return <View>{this.props.children}</View>;
    }
  }
  return {
    __esModule: true,
    default: FakeMapView,
    Marker: (props) => <View {...props} />,
    Polyline: () => null,
    PROVIDER_GOOGLE: 'google',
  };
});

const TRAIN_MARKER = {
  id: '2026-10-27_745',
  position: { lat: 45.7, lon: 16.4 },
  appearance: { kind: 'train', number: '745', tone: 'danger', size: 'label' },
  zIndex: 4,
  accessibilityLabel: 'Train 745',
};
const CAMERA = { center: { lat: 43.5, lon: 16.44 }, zoom: 9 };
const GOOGLE_CAMERA = {
  center: { latitude: 43.5, longitude: 16.44 },
  zoom: 9,
  heading: 0,
  pitch: 0,
};

let props;

beforeEach(() => {
  jest.useFakeTimers();
  props = {
    ref: createRef(),
    initialCamera: { center: { lat: 45, lon: 16 }, zoom: 6.5 },
    markers: [TRAIN_MARKER],
    path: [],
    bottomInset: 0,
    onZoomChange: jest.fn(),
    onTrainPress: jest.fn(),
    onBackgroundPress: jest.fn(),
  };
  render(<GoogleMapView {...props} />);
});

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(Marker);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const updateProps = (changes) => screen.rerender(<GoogleMapView {...props} {...changes} />);

it('uses the Google provider, with rail lines in its style', () => {
  expect(getMap().props).toMatchObject({
    provider: 'google',
    customMapStyle: expect.arrayContaining([
      expect.objectContaining({ featureType: 'transit.line' }),
    ]),
  });
});

it('centres a marker on its position', () => {
  expect(getMarker().props).toMatchObject({
    coordinate: { latitude: 45.7, longitude: 16.4 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

it('reports a press on a train', () => {
  fireEvent.press(getMarker());

  expect(props.onTrainPress).toHaveBeenCalledWith('2026-10-27_745');
});

it.each([
  ['press', 1],
  ['marker-press', 0],
])('reports a map event with action="%s" as %i background presses', (action, expectedCount) => {
  fireEvent.press(getMap(), { nativeEvent: { action } });

  expect(props.onBackgroundPress).toHaveBeenCalledTimes(expectedCount);
});

it('stops tracking a marker view on iOS only', () => {
  advanceTime(VIEW_TRACKING_DURATION_MS);

  expect(getMarker().props.tracksViewChanges).toBe(Platform.OS === 'android');
});

it('keeps the native marker when only its position changes', () => {
  const marker = getMarker();

  updateProps({ markers: [{ ...TRAIN_MARKER, position: { lat: 45.6, lon: 16.5 } }] });

  expect(getMarker() === marker).toBe(true);
});

it('replaces the native marker when its colour changes', () => {
  const marker = getMarker();
  const appearance = { ...TRAIN_MARKER.appearance, tone: 'neutral' };

  updateProps({ markers: [{ ...TRAIN_MARKER, appearance }] });

  expect(getMarker() === marker).toBe(false);
});

it('draws the path', () => {
  updateProps({ path: [TRAIN_MARKER.position, CAMERA.center] });

  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual([
    { latitude: 45.7, longitude: 16.4 },
    GOOGLE_CAMERA.center,
  ]);
});

it('reports the zoom after the camera has moved', async () => {
  await act(() => getMap().props.onRegionChangeComplete());

  expect(props.onZoomChange).toHaveBeenCalledWith(9.5);
});

it('reports no zoom when getCamera rejects', async () => {
  getMap().instance.getCamera.mockRejectedValue(new Error('map is detached'));

  await act(() => getMap().props.onRegionChangeComplete());

  expect(props.onZoomChange).not.toHaveBeenCalled();
});

it('animates to a camera', () => {
  fireEvent(getMap(), 'mapReady');

  act(() => props.ref.current.moveCamera(CAMERA));

  expect(getMap().instance.animateCamera).toHaveBeenCalledWith(GOOGLE_CAMERA, expect.anything());
});

it('sets no padding before the map is ready', () => {
  expect(getMap().props.mapPadding).toBeUndefined();
});

it("moves Google's logo above the card after the camera animation", () => {
  fireEvent(getMap(), 'mapReady');
  updateProps({ bottomInset: 180 });
  expect(getMap().props.mapPadding.bottom).toBe(0);

  advanceTime(PADDING_DELAY_MS);

  expect(getMap().props.mapPadding.bottom).toBe(180);
});

it('shows no grid when the tiles load in time', () => {
  fireEvent(getMap(), 'mapLoaded');

  advanceTime(TILE_TIMEOUT_MS);

  expect(screen.queryByTestId('map-grid')).toBeNull();
});

describe('when the tiles fail to load', () => {
  beforeEach(() => advanceTime(TILE_TIMEOUT_MS));

  it('shows the markers on a blank grid', () => {
    expect(screen.getByTestId('map-grid')).toBeOnTheScreen();
    expect(screen.getByText('745')).toBeOnTheScreen();
  });

  it('reports a press on a train', () => {
    fireEvent.press(screen.getByLabelText('Train 745'));

    expect(props.onTrainPress).toHaveBeenCalledWith('2026-10-27_745');
  });

  it("returns to Google's map, at the grid's camera, when the tiles arrive", () => {
    act(() => props.ref.current.moveCamera(CAMERA));

    fireEvent(getMap(), 'mapLoaded');

    expect(screen.queryByTestId('map-grid')).toBeNull();
    expect(getMap().instance.setCamera).toHaveBeenCalledWith(GOOGLE_CAMERA);
  });
});
