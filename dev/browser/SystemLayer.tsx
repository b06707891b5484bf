import { useColors } from '@oddtrack/app/src/theme/useTheme';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';
import './page.css';

/** Lies above the app and its dialogs, as a phone's status bar and banners do, and lends the page the app's colours. */
export function SystemLayer({ children }: PropsWithChildren) {
  const colors = useColors();

  useLayoutEffect(() => {
    for (const [token, color] of Object.entries(colors)) {
      if (typeof color === 'string') document.documentElement.style.setProperty(`--${token}`, color);
    }
  }, [colors]);

  return createPortal(<div className="system-layer">{children}</div>, document.body);
}
