import { useServices } from '../context/AppContext';
import { usePresentSheet } from '../context/SheetContext';
import type { TimePickerProps } from '../services/types/timePicker';

export const usePickTime = (): ((props: TimePickerProps) => void) => {
  const { TimePicker } = useServices();
  const presentSheet = usePresentSheet();
  return (props) => presentSheet(<TimePicker {...props} />);
};
