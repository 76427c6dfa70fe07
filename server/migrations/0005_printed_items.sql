-- The server words the prescriptions that were sent earlier when it next starts, then validates this.
ALTER TABLE prescriptions ADD CONSTRAINT sent_items_are_printed
  CHECK (status = 'draft' OR items -> 0 ? 'wording') NOT VALID;
