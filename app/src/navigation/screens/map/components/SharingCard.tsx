import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {HOUR_MS, MINUTE_MS} from '@earshot/protocol';

import {Segments} from '../../../../components/buttons/Segments';
import {Toggle} from '../../../../components/input/Toggle';
import {Card} from '../../../../components/layout/Card';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useAttempt} from '../../../../hooks/useAttempt';
import {untilWhen} from '../../../../location/words';
import {ensurePermission} from '../../../../permissions/ensurePermission';
import {selectIsOffline, selectIsOnline} from '../../../../redux/connectionSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectIsOwnPinLeaving,
  selectLocationOf,
  selectLocationsPhase,
  selectOwnShare,
} from '../../../../redux/locationSlice';
import type {RootState} from '../../../../redux/slices';
import {FLOATING_SHADOW} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

const DURATIONS = [
  {label: '15 min', value: 15 * MINUTE_MS},
  {label: '1 h', value: HOUR_MS},
  {label: 'Until turned off', value: null},
];

interface SharingCardProps {
  onStarted(): void;
}

export function SharingCard({onStarted}: SharingCardProps): ReactNode {
  const session = useSession();
  const attempt = useAttempt();
  const own = useAppSelector(selectOwnShare);
  const status = useAppSelector(state => selectStatus(state, session.employeeId));
  const [chosenMs, setChosenMs] = useState<number | null>(HOUR_MS);
  useAnnouncement(own && status);

  async function start(durationMs: number | null): Promise<void> {
    if (await ensurePermission(session, 'location')) {
      await session.location.start(durationMs);
      onStarted();
    }
  }

  function choose(durationMs: number | null): void {
    setChosenMs(durationMs);
    if (own) {
      attempt(start(durationMs));
    }
  }

  return (
    <Card style={[styles.card, {borderColor: useColors().divider}]}>
      <View style={styles.head}>
        <View style={styles.texts}>
          <Text variant="rowTitle" compact>
            Share my location
          </Text>
          <Text variant="caption" color="slate" compact>
            {status}
          </Text>
        </View>
        <Toggle
          label="Share my location"
          value={own !== null}
          onChange={isOn => attempt(isOn ? start(chosenMs) : session.location.stop())}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.durations}>
        <Segments options={DURATIONS} value={own ? own.durationMs : chosenMs} onChange={choose} />
      </ScrollView>
    </Card>
  );
}

function selectStatus(state: RootState, ownId: string): string {
  const own = selectOwnShare(state);
  const isOnMap = selectLocationOf(state, ownId) !== undefined;
  if (!own && isOnMap && !selectIsOwnPinLeaving(state)) {
    return 'Your other phone is sharing it';
  }
  if (!own) {
    return isOnMap && selectIsOffline(state)
      ? 'Your pin goes once you are back online'
      : 'With everyone in your company';
  }
  const isSearching = !isOnMap && selectIsOnline(state) && selectLocationsPhase(state) === 'ready';
  return isSearching ? 'Finding your position…' : untilWhen(own.expiresAt);
}

const styles = StyleSheet.create({
  card: {margin: 10, borderWidth: 1, paddingVertical: 10, gap: 2, boxShadow: FLOATING_SHADOW},
  head: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12},
  texts: {flex: 1},
  durations: {paddingHorizontal: 11},
});
