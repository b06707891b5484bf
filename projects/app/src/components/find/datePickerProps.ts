/** The picker is open while it is mounted. Dates are local days. */
export interface DatePickerProps {
  value: Date;
  earliest: Date;
  latest: Date;
  onPick: (day: Date) => void;
  onClose: () => void;
  /** Given when Pro would reach further back than `earliest`. */
  onUpgrade?: () => void;
}
