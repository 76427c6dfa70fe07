/**
 * Alt with a key, so that each works from inside a field. Browsers keep Alt with B, D, E, F, H, S, T
 * and V for their menus and address bar, and with digits and arrows for tabs and history.
 */
export const SHORTCUTS = {
  nextPatient: 'Alt+N',
  diagnosis: 'Alt+G',
  medicine: 'Alt+M',
  repeatLast: 'Alt+R',
  draft: 'Alt+L',
  advice: 'Alt+A',
  notes: 'Alt+W',
  orderTest: 'Alt+O',
  followUp: 'Alt+U',
  finalise: 'Alt+Enter',
  print: 'Alt+P',
  finish: 'Alt+X',
  help: 'Alt+K',
} as const;

export type Shortcut = keyof typeof SHORTCUTS;

/** Props by which a key presses a button, or moves the focus into a field or a view. A phone ignores them. */
export const shortcutProps = (name?: Shortcut) => name && {'aria-keyshortcuts': SHORTCUTS[name]};
