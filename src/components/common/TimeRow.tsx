import type { ReactNode } from 'react';
import { useFormats } from '../../context/FormatsContext';
import type { LocalTime } from '../../domain/localDate';
import { usePickTime } from '../../hooks/usePickTime';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  label: string;
  description?: string;
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

export const TimeRow = ({ time, onChange, ...rowProps }: Props): ReactNode => {
  const { formatTime } = useFormats();
  const pickTime = usePickTime();
  return (
    <ListRow
      {...rowProps}
      value={formatTime(time)}
      onPress={() => pickTime({ title: rowProps.label, initialTime: time, onConfirm: onChange })}
    />
  );
};
