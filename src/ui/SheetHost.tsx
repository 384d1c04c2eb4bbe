import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useId, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SheetStack {
  /** The ids of the open sheets, bottom first. */
  sheetIds: readonly string[];
  setSheetIds: (update: (sheetIds: readonly string[]) => readonly string[]) => void;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/** The `topBar` of the nearest `SheetHost`. */
export const SheetTopBarContext = createContext<ReactNode>(null);

interface SheetHostProps {
  /** Shown at the top of each sheet, for controls that must stay within reach. */
  topBar?: ReactNode;
  children: ReactNode;
}

/** Renders open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ topBar, children }: SheetHostProps): ReactElement {
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <SheetTopBarContext value={topBar}>
        <PortalProvider>
          {/* Without collapsable={false}, a change of aria-hidden would reparent every native view inside. */}
          <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </SheetTopBarContext>
    </SheetStackContext>
  );
}

/** Returns the number of sheets that `useIsSheetCovered` has registered. It is 0 outside `SheetHost`. */
export function useOpenSheetCount(): number {
  return use(SheetStackContext)?.sheetIds.length ?? 0;
}

/** Registers a sheet while it is mounted. Returns true while a later sheet covers it. */
export function useIsSheetCovered(): boolean {
  const stack = use(SheetStackContext);
  if (stack === null) throw new Error('useIsSheetCovered was called outside SheetHost');
  const { sheetIds, setSheetIds } = stack;
  const sheetId = useId();

  // After a passive effect, the sheet and the controls behind it would both be accessible until the next render.
  useLayoutEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return sheetIds.slice(0, -1).includes(sheetId);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
