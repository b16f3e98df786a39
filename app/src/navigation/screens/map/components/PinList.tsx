import type {ReactNode} from 'react';

import {PageList} from '../../../../components/layout/PageList';
import {Text} from '../../../../components/text/Text';
import {byName} from '../../../../format/byName';
import {coordinates} from '../../../../location/words';
import {usePinName} from '../usePinName';
import type {PinsViewProps} from './PinMap';
import {PinRow} from './PinRow';

/** Takes the map's place in a build that has none. */
export function PinList({pins, bottomInset, onChoose}: PinsViewProps): ReactNode {
  return (
    <PageList
      data={byName(pins, usePinName())}
      keyExtractor={pin => pin.id}
      renderItem={({item}) => (
        <PinRow
          pin={item}
          trailing={
            <Text variant="caption" color="slate" compact>
              {coordinates(item).replace(', ', '\n')}
            </Text>
          }
          onPress={() => onChoose(item)}
        />
      )}
      contentContainerStyle={{paddingBottom: bottomInset}}
    />
  );
}
