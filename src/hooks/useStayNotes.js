import { useEffect, useEffectEvent, useRef } from 'react';
import * as v from 'valibot';

import { useDevice } from '../context/DeviceContext';
import { useOpenStays } from './useStays';
import { useStoredValue } from './useStoredValue';

export const MAX_NOTE_LENGTH = 200;

const EMPTY_NOTE = { text: '', photoId: null };

const STAY_NOTES_RECORD = {
  name: 'stayNotes',
  schema: v.record(v.string(), v.object({ text: v.string(), photoId: v.nullable(v.string()) })),
  defaultValue: {},
};

/** A stay's private text and photo, which never leave the phone. The stay may be a draft. */
export function useStayNote(stayId) {
  const { photos } = useDevice();
  const [notes, setNotes] = useStoredValue(STAY_NOTES_RECORD);
  const { text, photoId } = notes[stayId] ?? EMPTY_NOTE;

  function updateNote(changes) {
    return setNotes((current) => ({
      ...current,
      [stayId]: { ...EMPTY_NOTE, ...current[stayId], ...changes },
    }));
  }

  return {
    text,
    photoUri: photoId && photos.getUri(photoId),

    saveText: (nextText) => updateNote({ text: nextText }),

    /** Replaces the photo, or removes it when `nextPhotoId` is null. */
    async savePhoto(nextPhotoId) {
      await updateNote({ photoId: nextPhotoId });
      if (photoId) {
        await photos.removePhoto(photoId);
      }
    },
  };
}

/** Removes a note when its stay closes, and abandoned drafts at launch. Call it once. */
export function useStayNoteCleanup() {
  const { photos } = useDevice();
  const { stays, isLoading, error } = useOpenStays();
  const [notes, setNotes] = useStoredValue(STAY_NOTES_RECORD);
  // A note outside this list belongs to the draft that the driver is editing.
  const removableStayIds = useRef(Object.keys(notes));

  const removeNotes = useEffectEvent(async (stayIds) => {
    const removedIds = stayIds.filter((stayId) => notes[stayId]);
    if (removedIds.length > 0) {
      const photoIds = removedIds.map((stayId) => notes[stayId].photoId).filter(Boolean);
      await Promise.all(photoIds.map((photoId) => photos.removePhoto(photoId)));
      await setNotes((current) =>
        Object.fromEntries(Object.entries(current).filter(([id]) => !removedIds.includes(id))),
      );
    }
  });

  const areStaysKnown = !isLoading && !error;
  useEffect(() => {
    if (areStaysKnown) {
      const openStayIds = stays.map(({ id }) => id);
      removeNotes(removableStayIds.current.filter((stayId) => !openStayIds.includes(stayId)));
      removableStayIds.current = openStayIds;
    }
  }, [stays, areStaysKnown]);
}
