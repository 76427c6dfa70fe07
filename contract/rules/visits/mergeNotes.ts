const VERSION_BREAK = '\n\n― ― ―\n\n';

export const hasTwoVersions = (notes: string) => notes.includes(VERSION_BREAK);

/** An edit replaces only the text that it began from. Whatever else was written meanwhile stays. */
export const mergeNotes = (stored: string, edited: string, before = stored) => {
  if (stored === before || edited.startsWith(stored)) {
    return edited;
  }
  const others = stored.split(VERSION_BREAK).filter(text => text !== before && text !== edited);
  return [...others, edited].filter(Boolean).join(VERSION_BREAK);
};
