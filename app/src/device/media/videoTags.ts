import {File, type FileHandle, FileMode} from 'expo-file-system';

/** An MP4 or QuickTime file is a tree of boxes. Each starts with its size and a four-letter type. */
interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

/** Where cameras write the place, the phone's model and other tags. A player needs none of them. */
const TAG_BOXES = ['udta', 'meta', 'uuid'];
const BOXES_WITH_TAGS_INSIDE = ['moov', 'trak'];
const UNUSED_BOX = 'free';

const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const SIZE_RUNS_TO_END = 0;
const SIZE_FOLLOWS_TYPE = 1;
const BLANKED_AT_ONCE_BYTES = 64 * 1024;

/** Null for what is not a box: another format, or the trailer that some phones append. */
function readBox(file: FileHandle, start: number, parentEnd: number): Box | null {
  const header = new Uint8Array(LONG_HEADER_BYTES);
  file.offset = start;
  header.set(file.readBytes(LONG_HEADER_BYTES));
  const fields = new DataView(header.buffer);
  const isLong = fields.getUint32(0) === SIZE_FOLLOWS_TYPE;
  const size = isLong ? Number(fields.getBigUint64(HEADER_BYTES)) : fields.getUint32(0);
  const box = {
    type: String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES)),
    start,
    contentStart: start + (isLong ? LONG_HEADER_BYTES : HEADER_BYTES),
    end: size === SIZE_RUNS_TO_END ? parentEnd : start + size,
  };
  return box.contentStart <= box.end && box.end <= parentEnd ? box : null;
}

/** The box keeps its size, because the file's index finds each frame by its offset. */
function blank(file: FileHandle, {start, contentStart, end}: Box): void {
  file.offset = start + TYPE_OFFSET;
  file.writeBytes(new TextEncoder().encode(UNUSED_BOX));
  file.offset = contentStart;
  for (let left = end - contentStart; left > 0; left -= BLANKED_AT_ONCE_BYTES) {
    file.writeBytes(new Uint8Array(Math.min(left, BLANKED_AT_ONCE_BYTES)));
  }
}

function blankTagsBetween(file: FileHandle, start: number, end: number): void {
  for (let box = readBox(file, start, end); box; box = readBox(file, box.end, end)) {
    if (TAG_BOXES.includes(box.type)) {
      blank(file, box);
    } else if (BOXES_WITH_TAGS_INSIDE.includes(box.type)) {
      blankTagsBetween(file, box.contentStart, box.end);
    }
  }
}

export function removeTags(uri: string): void {
  const video = new File(uri);
  const file = video.open(FileMode.ReadWrite);
  try {
    blankTagsBetween(file, 0, video.size);
  } finally {
    file.close();
  }
}
