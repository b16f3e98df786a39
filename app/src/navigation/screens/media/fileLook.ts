import type {IconName} from '../../../components/icons/Icon';
import type {Tone} from '../../../theme/colors';

interface FileLook {
  icon: IconName;
  tone: Tone;
  /** "PDF", or "File" for a name with no extension. */
  type: string;
}

const LOOKS: [mime: RegExp, icon: IconName, tone: Tone][] = [
  [/^audio\//, 'musical-notes', 'accent'],
  [/^image\//, 'image', 'indigo'],
  [/^video\//, 'videocam', 'indigo'],
  [/pdf$/, 'document-text', 'danger'],
  [/spreadsheet|excel|csv/, 'grid', 'live'],
];

export function fileLook({fileName, mime}: {fileName: string; mime: string}): FileLook {
  const [, icon = 'document-text', tone = 'teal'] = LOOKS.find(([each]) => each.test(mime)) ?? [];
  const extension = fileName.match(/.\.(\w{1,5})$/)?.[1];
  return {icon, tone, type: extension?.toUpperCase() ?? 'File'};
}
