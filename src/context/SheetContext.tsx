import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useHideToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

export const SHEET_ANIMATION_MS = 240;

type PresentSheet = (element: ReactNode, onClosed?: () => void) => void;

interface SheetEntry {
  id: number;
  element: ReactNode;
  onClosed?: () => void;
}

interface SheetControls {
  isClosing: boolean;
  close: () => void;
}

const PresentSheetContext = createContext<PresentSheet | undefined>(undefined);
const HasOpenSheetContext = createContext<boolean | undefined>(undefined);
const SheetControlsContext = createContext<SheetControls | undefined>(undefined);

interface LayerProps {
  entry: SheetEntry;
  isCovered: boolean;
  onRemove: (id: number) => void;
}

/** Keeps a closing sheet mounted, but inert, for the length of its animation. */
const SheetLayer = ({ entry, isCovered, onRemove }: LayerProps): ReactNode => {
  const [isClosing, setIsClosing] = useState(false);
  const controls = useMemo(() => ({ isClosing, close: () => setIsClosing(true) }), [isClosing]);

  useEffect(() => {
    if (!isClosing) return undefined;
    Keyboard.dismiss();
    const timeout = setTimeout(() => {
      onRemove(entry.id);
      entry.onClosed?.();
    }, SHEET_ANIMATION_MS);
    return () => clearTimeout(timeout);
  }, [isClosing, entry, onRemove]);

  return (
    <View
      style={[StyleSheet.absoluteFill, isClosing && styles.inert]}
      aria-hidden={isCovered || isClosing}
    >
      <SheetControlsContext value={controls}>{entry.element}</SheetControlsContext>
    </View>
  );
};

/** Draws a stack of sheets over `children`, and hides what they cover from screen readers. */
export const SheetProvider = ({ children }: PropsWithChildren): ReactNode => {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const lastId = useRef(0);
  const hideToast = useHideToast();

  const presentSheet = useCallback<PresentSheet>(
    (element, onClosed) => {
      Keyboard.dismiss();
      // A toast is drawn above the sheets, and would cover the new sheet's buttons.
      hideToast();
      lastId.current += 1;
      const entry = { id: lastId.current, element, onClosed };
      setEntries((current) => [...current, entry]);
    },
    [hideToast],
  );
  const removeEntry = useCallback((id: number) => {
    setEntries((current) => current.filter((entry) => entry.id !== id));
  }, []);

  return (
    <PresentSheetContext value={presentSheet}>
      <HasOpenSheetContext value={entries.length > 0}>
        <View style={styles.content} aria-hidden={entries.length > 0} collapsable={false}>
          {children}
        </View>
      </HasOpenSheetContext>
      {entries.map((entry) => (
        <SheetLayer
          key={entry.id}
          entry={entry}
          isCovered={entry !== entries.at(-1)}
          onRemove={removeEntry}
        />
      ))}
    </PresentSheetContext>
  );
};

export const usePresentSheet = (): PresentSheet =>
  useRequiredContext(PresentSheetContext, 'PresentSheetContext');

export const useHasOpenSheet = (): boolean =>
  useRequiredContext(HasOpenSheetContext, 'HasOpenSheetContext');

export const useIsInSheet = (): boolean => use(SheetControlsContext) !== undefined;

/** Returns the controls of the sheet that contains the calling component. */
export const useSheet = (): SheetControls =>
  useRequiredContext(SheetControlsContext, 'SheetControlsContext');

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
