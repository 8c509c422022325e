import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { Draft, DraftShelf } from '../../runtime';
import { Banner } from '../../ui';
import { useDraftState } from './useDraftEditor';

interface UnsavedNoteProps<Kind extends Draft> {
  shelf: DraftShelf<Kind>;
  listingId: string;
}

/** For an owner who left the editor without saving, and may believe that the changes are live. */
export function UnsavedNote<Kind extends Draft>({ shelf, listingId }: UnsavedNoteProps<Kind>) {
  if (useDraftState(shelf, listingId) !== 'unsaved') return null;
  return (
    <Banner
      text="Your changes aren't saved yet. Tap Edit to finish."
      icon={IconPencil}
      tone="warning"
    />
  );
}
