import type { ComponentType } from 'react';
import type { LocalTime } from '../../domain/localDate';

export interface TimePickerProps {
  title: string;
  initialTime: LocalTime;
  onConfirm: (time: LocalTime) => void;
}

/** A picker that is presented as a sheet and closes itself through `useSheet`. */
export type TimePicker = ComponentType<TimePickerProps>;
