import {type ReactNode, useState} from 'react';

import {selectMe} from '../../../../redux/accountSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {NewNumberSheet} from './NewNumberSheet';

function AskOnce({phoneE164}: {phoneE164: string}): ReactNode {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <NewNumberSheet phoneE164={phoneE164} onClose={() => setIsOpen(false)} />;
}

/** Asks about a new number as soon as there is one. If it is put off, Settings still offers it. */
export function NewNumberPrompt(): ReactNode {
  const phoneE164 = useAppSelector(state => selectMe(state)?.pendingPhoneE164);
  return phoneE164 ? <AskOnce key={phoneE164} phoneE164={phoneE164} /> : null;
}
