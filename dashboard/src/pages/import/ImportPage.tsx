import {type ReactElement, useState} from 'react';

import type {StaffUpload} from '../../apis/staffImport';
import {ChooseFile} from './ChooseFile';
import {ReviewFile} from './ReviewFile';

export function ImportPage(): ReactElement {
  const [upload, setUpload] = useState<StaffUpload>();
  return upload ? (
    <ReviewFile upload={upload} onStartOver={() => setUpload(undefined)} />
  ) : (
    <ChooseFile onChoose={setUpload} />
  );
}
