import type {ReactElement, ReactNode} from 'react';

import {Loaded} from '../../components/Loaded';
import {MemberPicker} from './MemberPicker';
import {usePeople} from './usePeople';

interface Props {
  value?: string[];
  error?: ReactNode;
  onChange: (memberIds: string[]) => void;
}

export function MembersField({value = [], error, onChange}: Props): ReactElement {
  return (
    <Loaded query={usePeople()}>
      {people => (
        <MemberPicker people={people} memberIds={value} error={error} onChange={onChange} />
      )}
    </Loaded>
  );
}
