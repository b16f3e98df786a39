import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {type ReactNode, useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {TabPage} from '../../../components/layout/TabPage';
import {useSession} from '../../../contexts/SessionContext';
import type {TabRoutes} from '../../signedInStack';
import {MapNotices} from './components/MapNotices';
import {NoPins} from './components/NoPins';
import {PinList} from './components/PinList';
import {PinMap, type PinsViewProps} from './components/PinMap';
import {PinSheet} from './components/PinSheet';
import {SharingCard} from './components/SharingCard';
import {pinInFocus} from './mapFocus';
import {usePins} from './usePins';

export function MapScreen({navigation, route}: BottomTabScreenProps<TabRoutes, 'Map'>): ReactNode {
  const {services, employeeId} = useSession();
  const {MapView} = services.places;
  const focus = route.params;
  const pins = usePins(focus);
  const [cardHeight, setCardHeight] = useState(0);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = pins.find(pin => pin.id === chosenId);

  // With no map to move, the pin that was asked for opens instead.
  const soughtId = MapView ? undefined : pinInFocus(pins, focus)?.id;
  useEffect(() => setChosenId(soughtId ?? null), [focus, soughtId]);

  // A pin that has gone must not open its sheet again when it comes back.
  if (chosenId && !chosen) {
    setChosenId(null);
  }

  function renderPins(): ReactNode {
    if (pins.length === 0) {
      return (
        <ScrollView contentContainerStyle={[styles.empty, {paddingBottom: cardHeight}]}>
          <NoPins />
        </ScrollView>
      );
    }
    const view: PinsViewProps = {
      pins,
      bottomInset: cardHeight,
      onChoose: pin => setChosenId(pin.id),
    };
    return MapView ? <PinMap MapView={MapView} focus={focus} {...view} /> : <PinList {...view} />;
  }

  return (
    <TabPage title="Map">
      <MapNotices pins={pins} focus={focus} />
      <View style={styles.body}>
        {renderPins()}
        <View
          onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
          style={styles.card}>
          <SharingCard onStarted={() => MapView && navigation.replaceParams({employeeId})} />
        </View>
      </View>
      {chosen && <PinSheet pin={chosen} onClose={() => setChosenId(null)} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
  empty: {flexGrow: 1},
  card: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
