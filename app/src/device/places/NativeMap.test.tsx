import {render} from '@testing-library/react-native';
import {View} from 'react-native';

import {NativeMap} from './NativeMap';

const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const {Component} = jest.requireActual('react');
  class NativeView extends Component {
    redraw = mockRedraw;
    render() {
      return this.props.children;
    }
  }
  return {__esModule: true, default: NativeView, Marker: NativeView};
});

const DEPOT = {lat: 51.5, lng: -0.1, latSpan: 0.01, lngSpan: 0.01};

function mapWithPin(backgroundColor: string) {
  const pin = {...DEPOT, id: 'ana', label: 'Ana', view: <View style={{backgroundColor}} />};
  return <NativeMap target={DEPOT} markers={[pin]} />;
}

jest.useFakeTimers();

it('draws a marker again when only its colour has changed', () => {
  const {rerender} = render(mapWithPin('pink'));
  jest.runOnlyPendingTimers();
  mockRedraw.mockClear();

  rerender(mapWithPin('grey'));
  jest.runOnlyPendingTimers();

  expect(mockRedraw).toHaveBeenCalledTimes(1);
});
