import {useState} from 'react';

import {TextField, type TextFieldProps} from '../../shared/ui/fields/TextField';

type SavedTextFieldProps = TextFieldProps & {value: string; onChangeText: (text: string) => void};

/** The server trims what it saves. This keeps the space or new line that was just typed. */
export const SavedTextField = ({value, onChangeText, ...field}: SavedTextFieldProps) => {
  const [typed, setTyped] = useState(value);
  const handleChange = (text: string) => {
    setTyped(text);
    onChangeText(text);
  };
  return (
    <TextField
      {...field}
      value={typed.trim() === value ? typed : value}
      onChangeText={handleChange}
    />
  );
};
