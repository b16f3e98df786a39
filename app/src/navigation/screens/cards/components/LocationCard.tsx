import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {accuracy, coordinates} from '../../../../location/words';
import {CardButton} from './CardButton';
import {CardFace, type CardProps} from './CardFace';

export function LocationCard({message, isOwn, onLongPress}: CardProps<'location'>): ReactNode {
  const navigation = useNavigation();
  const details = [coordinates(message.payload), accuracy(message.payload)];

  return (
    <CardFace icon="location" tone="waiting" title="Location" details={details} isOwn={isOwn}>
      <CardButton
        label="Show on map"
        onPress={() => navigation.navigate('Tabs', {screen: 'Map', params: {message}}, {pop: true})}
        onLongPress={onLongPress}
      />
    </CardFace>
  );
}
