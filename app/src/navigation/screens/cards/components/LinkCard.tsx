import type {ReactNode} from 'react';

import {Tappable} from '../../../../components/buttons/Tappable';
import {useOpenLink} from '../../../../hooks/useOpenLink';
import {CardFace, type CardProps} from './CardFace';

/** The page is never fetched for a preview, which would tell its site who was sent the link. */
export function LinkCard({message, isOwn, onLongPress}: CardProps<'link'>): ReactNode {
  const openLink = useOpenLink();
  const {url, title} = message.payload;
  const site = url.split(/[/?#]+/)[1]?.replace(/^.*@|^www\./, '') ?? url;

  return (
    <Tappable role="link" onPress={() => openLink(url)} onLongPress={onLongPress}>
      <CardFace icon="link" tone="indigo" title={title ?? site} details={[url]} isOwn={isOwn} />
    </Tappable>
  );
}
