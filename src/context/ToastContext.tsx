import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type Dispatch,
  type SetStateAction,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ToastBar, type ToastContent } from '../components/common/ToastBar';
import type { OperationResult } from '../domain/result';
import type { ErrorCode } from '../i18n/locales/en/errors';
import { useRequiredContext } from './useRequiredContext';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

type ShowToast = (content: ToastContent) => void;

type SetToast = Dispatch<SetStateAction<ToastContent | undefined>>;

const ToastContext = createContext<SetToast | undefined>(undefined);

export const ToastHost = ({ children }: PropsWithChildren): ReactNode => {
  const [content, setContent] = useState<ToastContent>();

  useEffect(() => {
    if (!content) return undefined;
    AccessibilityInfo.announceForAccessibility(content.message);
    const isBrief = content.tone === 'success' && !content.action;
    const timeout = setTimeout(
      () => setContent(undefined),
      isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <ToastBar content={content} onDismiss={() => setContent(undefined)} />}
    </ToastContext>
  );
};

export const useShowToast = (): ShowToast => useRequiredContext(ToastContext, 'ToastContext');

/** Returns a function that hides the toast, or with `onlyWithAction` one that offers an action. */
export const useHideToast = (): ((options?: { onlyWithAction: boolean }) => void) => {
  const setToast = useRequiredContext(ToastContext, 'ToastContext');
  return useCallback(
    (options) =>
      setToast((toast) => (options?.onlyWithAction && !toast?.action ? toast : undefined)),
    [setToast],
  );
};

type ReportFailure = (operation: Promise<OperationResult<unknown, ErrorCode>>) => Promise<boolean>;

/** Returns a function that awaits an operation, shows its error, and resolves to its success. */
export const useReportFailure = (): ReportFailure => {
  const showToast = useShowToast();
  const { t } = useTranslation();
  return useCallback(
    async (operation) => {
      const result = await operation;
      if (!result.ok) showToast({ tone: 'error', message: t(`errors.${result.error}`) });
      return result.ok;
    },
    [showToast, t],
  );
};
