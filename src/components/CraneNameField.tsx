import { TextField } from './TextField';

interface CraneNameFieldProps {
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

export function CraneNameField(props: CraneNameFieldProps) {
  return (
    <TextField
      label="Crane name"
      hint="As people on the floor call it, such as “Bay 2 main hoist”."
      {...props}
    />
  );
}
