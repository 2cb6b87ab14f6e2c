/** A picker that is open while it is mounted. Values are Croatian wall-clock strings. */
export type DateTimePickerProps = {
  title: string;
  /** yyyy-MM-dd in `date` mode, HH:mm in `time` mode. */
  value: string;
  onSelect: (value: string) => void;
  onCancel: () => void;
} & (
  | { mode: 'date'; minimumDate: string; maximumDate: string }
  | { mode: 'time'; resetLabel: string; onReset: () => void }
);
