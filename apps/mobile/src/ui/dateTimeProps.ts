export interface DateTimeInputProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}
