import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { UiProvider } from '@/components/layout/UiProvider';
import type { CameraHandle } from '../camera';
import type { MapViewProps } from '../map';
import { NativeCamera } from './NativeCamera';
import { NativeDateTimeField } from './NativeDateTimeField';
import { NativeDayPager } from './NativeDayPager';
import { NativeMapView } from './NativeMapView';
import { preparePhoto } from './preparePhoto';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-pager-view', () => 'PagerView');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('./preparePhoto', () => ({ preparePhoto: jest.fn() }));

const nativeMethods = {
  takePictureAsync: async () => ({ uri: 'file:///picture.jpg' }),
  animateToRegion: jest.fn(),
  setPageWithoutAnimation: jest.fn(),
};
const renderOptions = { createNodeMock: () => nativeMethods };

function emitEvent(viewName: string, eventName: string, ...eventArguments: unknown[]) {
  fireEvent(
    screen.UNSAFE_root.find(({ type }) => type === viewName),
    eventName,
    ...eventArguments,
  );
}

afterEach(() => jest.clearAllMocks());

describe('NativeCamera', () => {
  it('crops a photo to the size of the preview', async () => {
    const ref = createRef<CameraHandle>();
    const layout = { width: 390, height: 760 };
    render(
      <NativeCamera ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />,
      renderOptions,
    );
    emitEvent('CameraView', 'layout', { nativeEvent: { layout } });

    await ref.current!.takePhoto();

    expect(preparePhoto).toHaveBeenCalledWith('file:///picture.jpg', layout);
  });
});

describe('NativeDayPager', () => {
  const onDayChange = jest.fn();

  function createPager(dayIndex: number) {
    return (
      <NativeDayPager
        dayIndex={dayIndex}
        lastDayIndex={100}
        onDayChange={onDayChange}
        renderDay={(index) => <Text>{index}</Text>}
      />
    );
  }

  function listRenderedDays(includeHiddenElements: boolean) {
    return screen.getAllByText(/\d/, { includeHiddenElements }).map(({ props }) => props.children);
  }

  it('renders the previous day hidden, and no day after the last', () => {
    render(createPager(100), renderOptions);

    expect(listRenderedDays(true)).toEqual([99, 100]);
    expect(listRenderedDays(false)).toEqual([100]);
  });

  it('reports a swipe, and not the initial page', () => {
    render(createPager(100), renderOptions);

    emitEvent('PagerView', 'pageSelected', { nativeEvent: { position: 30 } });
    emitEvent('PagerView', 'pageSelected', { nativeEvent: { position: 29 } });

    expect(onDayChange.mock.calls).toEqual([[99]]);
  });

  it('moves to a nearby day without reporting a swipe', () => {
    render(createPager(100), renderOptions);

    screen.rerender(createPager(95));
    emitEvent('PagerView', 'pageSelected', { nativeEvent: { position: 25 } });

    expect(nativeMethods.setPageWithoutAnimation).toHaveBeenCalledWith(25);
    expect(onDayChange).not.toHaveBeenCalled();
  });

  it.each([70, -400])('has both adjacent days after a move to day %i', (dayIndex) => {
    render(createPager(100), renderOptions);

    screen.rerender(createPager(dayIndex));

    expect(listRenderedDays(true)).toEqual([dayIndex - 1, dayIndex, dayIndex + 1]);
  });
});

describe('NativeMapView', () => {
  const onSelectPin = jest.fn();
  const onUserMove = jest.fn();
  const movedRegion = { latitude: 60, longitude: 10, latitudeDelta: 1, longitudeDelta: 0.036 };
  const pin = {
    id: 'v1',
    lat: 51.5,
    lon: 0,
    icon: 'coffee-outline',
    tone: 'primary',
    isProminent: true,
    accessibilityLabel: 'Green Loaf',
  } as const;

  function createMap(lat: number, props?: Partial<MapViewProps>) {
    return (
      <NativeMapView
        region={{ lat, lon: 0, radiusMeters: 2000 }}
        pins={[pin]}
        selectedPinId={null}
        userLocation={null}
        insets={{ top: 0, bottom: 0 }}
        onSelectPin={onSelectPin}
        onUserMove={onUserMove}
        {...props}
      />
    );
  }

  function listMarkers() {
    return screen.UNSAFE_root.findAll(({ type }) => String(type) === 'Marker');
  }

  beforeEach(() => {
    render(createMap(51.5), renderOptions);
    emitEvent('MapView', 'mapReady');
    nativeMethods.animateToRegion.mockClear();
  });

  it('moves only when a number of the region changes', () => {
    screen.rerender(createMap(51.5));
    screen.rerender(createMap(48.1));

    expect(nativeMethods.animateToRegion.mock.calls.map(([{ latitude }]) => latitude)).toEqual([
      48.1,
    ]);
  });

  it('reports a move that follows a touch, with the radius of the shorter side', () => {
    emitEvent('MapView', 'touchStart');
    emitEvent('MapView', 'regionChangeComplete', movedRegion, {});

    expect(onUserMove).toHaveBeenCalledWith({
      lat: 60,
      lon: 10,
      radiusMeters: expect.closeTo(1000, -1),
    });
  });

  it('does not report a move without a touch', () => {
    emitEvent('MapView', 'regionChangeComplete', movedRegion, {});

    expect(onUserMove).not.toHaveBeenCalled();
  });

  it.each([
    ['appends a marker for the selected pin', { selectedPinId: 'v1' }, [true, false]],
    [
      'replaces all markers when a pin is inserted',
      { pins: [{ ...pin, id: 'v0' }, pin] },
      [false, false],
    ],
  ])('%s', (_, props, expectedReuse) => {
    const [originalMarker] = listMarkers();

    screen.rerender(createMap(51.5, props));

    expect(listMarkers().map((marker) => marker === originalMarker)).toEqual(expectedReuse);
  });

  it('keeps a pin selected when its press also reaches the map', () => {
    emitEvent('Marker', 'press');
    emitEvent('MapView', 'press', { nativeEvent: { action: 'marker-press' } });

    expect(onSelectPin.mock.calls).toEqual([['v1']]);
  });
});

describe('NativeDateTimeField', () => {
  it.each([
    ['Done', [[2000]]],
    ['Close', []],
  ])('reports the picked time after "%s" as %j', (buttonName, expectedCalls) => {
    const onChange = jest.fn();
    render(
      <UiProvider appearance="light">
        <NativeDateTimeField
          label="Time"
          mode="datetime"
          valueMs={1000}
          onChange={onChange}
          renderTrigger={(openPicker) => <Text onPress={openPicker}>Edit</Text>}
        />
      </UiProvider>,
    );

    fireEvent.press(screen.getByText('Edit'));
    emitEvent('DateTimePicker', 'valueChange', {}, new Date(2000));
    fireEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(onChange.mock.calls).toEqual(expectedCalls);
  });
});
