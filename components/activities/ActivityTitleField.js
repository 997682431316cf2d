import { TextField } from '../ui/TextField';

export function ActivityTitleField(fieldProps) {
  return (
    <TextField
      title="Title"
      label="Activity title"
      placeholder="What are you timing?"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
