import {type ReactNode, useCallback, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Hearing} from '@earshot/protocol';

import {fetchHearings} from '../../../../apis/channels';
import {Badge} from '../../../../components/indicators/Badge';
import {ListSheet} from '../../../../components/sheets/ListSheet';
import {EmptyState} from '../../../../components/states/EmptyState';
import {useSession} from '../../../../contexts/SessionContext';
import {timeOfDay} from '../../../../format/time';
import {useLoaded} from '../../../../hooks/useLoaded';
import {MemberRow} from './MemberRow';
import {OnceLoaded} from './OnceLoaded';

const STATES = {
  live: {label: 'Heard live', tone: 'live'},
  later: {label: 'Heard later', tone: 'accent'},
  not_yet: {label: 'Not yet', tone: 'waiting'},
} as const;

interface HeardSheetProps {
  transmissionId: string;
  onClose(): void;
}

function statusOf({state, heardAt}: Hearing): string {
  return state === 'later' && heardAt ? `Heard at ${timeOfDay(heardAt)}` : STATES[state].label;
}

export function HeardSheet({transmissionId, onClose}: HeardSheetProps): ReactNode {
  const {http, socket} = useSession();
  const [loading, reload] = useLoaded(
    useCallback(() => fetchHearings(http, transmissionId), [http, transmissionId]),
  );
  useEffect(
    () =>
      socket.on('ptt.heard', heard => {
        if (heard.transmissionId === transmissionId) {
          reload();
        }
      }),
    [socket, transmissionId, reload],
  );

  const hearings = loading.phase === 'loaded' ? loading.value : [];
  const totals = Object.entries(STATES).map(([state, {label, tone}]) => {
    const count = hearings.filter(hearing => hearing.state === state).length;
    return count > 0 && <Badge key={state} label={`${label} ${count}`} tone={tone} />;
  });
  return (
    <ListSheet
      title="Who heard it"
      header={<View style={styles.totals}>{totals}</View>}
      items={hearings}
      keyOf={hearing => hearing.employeeId}
      renderItem={hearing => (
        <MemberRow
          employeeId={hearing.employeeId}
          status={statusOf(hearing)}
          color={STATES[hearing.state].tone}
        />
      )}
      empty={
        <OnceLoaded loading={loading} onRetry={reload}>
          <EmptyState icon="people" message="Nobody else was in the channel." />
        </OnceLoaded>
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
