import type {ReactNode} from 'react';

import {isContactSaved, saveContact} from '../../../../cards/saveContact';
import {useServices} from '../../../../contexts/RuntimeContext';
import {MessageText} from '../../conversation/components/MessageText';
import {CardFace, type CardProps} from './CardFace';
import {SaveButton} from './SaveButton';

export function ContactCard({
  message: {payload: contact},
  isOwn,
  onLongPress,
}: CardProps<'contact'>): ReactNode {
  const {cards} = useServices();
  const {name, company, phones, email} = contact;

  return (
    <CardFace icon="person" tone="teal" title={name} details={[company]} isOwn={isOwn}>
      {[...phones, email].map((way, index) =>
        way ? (
          <MessageText key={index} text={way} isOwn={isOwn} onLongPress={() => onLongPress?.()} />
        ) : null,
      )}
      <SaveButton
        label="Save to contacts"
        savedLabel="In your contacts"
        permission="contacts"
        isSaved={() => isContactSaved(cards, contact)}
        save={() => saveContact(cards, contact)}
        onLongPress={onLongPress}
      />
    </CardFace>
  );
}
