import {type ComponentType, type ReactNode, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {IconButton} from '../../../../components/buttons/IconButton';
import {ListSheet} from '../../../../components/sheets/ListSheet';
import type {MapMarker, MapProps} from '../../../../device/places/types';
import {byName} from '../../../../format/byName';
import {firstName} from '../../../../format/people';
import {timeAgo} from '../../../../format/time';
import {useNow} from '../../../../hooks/useNow';
import {roomForLabels} from '../../../../location/pinLabels';
import {type Pin, pinAge} from '../../../../location/pins';
import {type Cluster, clustersOf, offsetOnScreen, regionAround} from '../../../../location/regions';
import {FLOATING_SHADOW, RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import type {MapFocus} from '../mapFocus';
import {useMapTarget} from '../useMapTarget';
import {usePinName} from '../usePinName';
import {PinDisc} from './PinDisc';
import {PinFace} from './PinFace';
import {PinMarker} from './PinMarker';
import {PinRow} from './PinRow';

export interface PinsViewProps {
  /** At least one. */
  pins: Pin[];
  /** How much of the foot is covered. */
  bottomInset: number;
  onChoose(pin: Pin): void;
}

interface PinMapProps extends PinsViewProps {
  MapView: ComponentType<MapProps>;
  focus?: MapFocus;
}

export function PinMap({MapView, pins, focus, bottomInset, onChoose}: PinMapProps): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const backgroundColor = useColors().card;
  const nameOf = usePinName();
  const now = useNow();
  const [target, setTarget] = useMapTarget(pins, focus);
  const [shown, setShown] = useState(target);
  const [listed, setListed] = useState<Pin[] | null>(null);
  const clusters = clustersOf(pins, shown, width);
  const spots = clusters.map(([pin]) => offsetOnScreen(pin, shown, width));
  const hasRoomForLabel = roomForLabels(spots, fontScale);

  /** Zooms in on a cluster, or lists it if that would not part it. */
  function openCluster(cluster: Pin[]): void {
    const closer = regionAround(cluster);
    if (closer.latSpan < shown.latSpan / 2 && closer.lngSpan < shown.lngSpan / 2) {
      setTarget(closer);
    } else {
      setListed(cluster);
    }
  }

  function chooseFromList(pin: Pin): void {
    setListed(null);
    setTarget(regionAround([pin]));
    onChoose(pin);
  }

  function markerOf(cluster: Cluster<Pin>, index: number): MapMarker {
    const [pin] = cluster;
    if (cluster.length > 1) {
      return {
        ...pin,
        id: `around ${pin.id}`,
        label: `${cluster.length} locations`,
        view: <PinDisc count={cluster.length} isStale={cluster.every(each => each.isStale)} />,
        onPress: () => openCluster(cluster),
      };
    }
    const lines = pin.isStale ? ['Last seen', timeAgo(pin.at, now)] : [firstName(nameOf(pin))];
    return {
      ...pin,
      label: `${nameOf(pin)}, ${pinAge(pin, now)}`,
      view: hasRoomForLabel[index] ? <PinMarker pin={pin} lines={lines} /> : <PinFace pin={pin} />,
      onPress: () => onChoose(pin),
    };
  }

  return (
    <>
      <MapView
        target={target}
        markers={clusters.map(markerOf)}
        bottomInset={bottomInset}
        onMoved={setShown}
      />
      <View style={[styles.tools, {backgroundColor}]}>
        <IconButton icon="list" label="List everyone" onPress={() => setListed(pins)} />
        <IconButton
          icon="scan"
          label="Show everyone"
          onPress={() => setTarget(regionAround(pins))}
        />
      </View>
      {listed && (
        <ListSheet
          title="On the map"
          items={byName(listed, nameOf)}
          keyOf={pin => pin.id}
          renderItem={pin => (
            <PinRow pin={pin} onPress={() => chooseFromList(pin)} style={styles.row} />
          )}
          onClose={() => setListed(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    top: 12,
    right: 12,
    borderRadius: RADII.button,
    boxShadow: FLOATING_SHADOW,
  },
  row: {paddingHorizontal: 0},
});
