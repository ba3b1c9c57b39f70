import {
  createContext,
  Fragment,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';

/** A null `overlay` removes the entry. */
type SetOverlay = (id: string, overlay: ReactElement | null) => void;

export const OverlayPortalContext = createContext<SetOverlay>(() => {
  throw new Error('A Marker, Polyline or Circle was rendered outside a MapView');
});

/**
 * Collects the overlays in the order in which they mounted. On Android, react-native-maps
 * overwrites its record of a sibling when a child is inserted before it (MapView.safeAddFeature),
 * and later removes the wrong overlay, so the native view's children must only be appended.
 */
export function useOverlayList(): [overlays: ReactElement[], setOverlay: SetOverlay] {
  const [overlaysById, setOverlaysById] = useState(new Map<string, ReactElement>());
  const setOverlay = useCallback<SetOverlay>((id, overlay) => {
    setOverlaysById((previousOverlays) => {
      const nextOverlays = new Map(previousOverlays);
      if (overlay) nextOverlays.set(id, overlay);
      else nextOverlays.delete(id);
      return nextOverlays;
    });
  }, []);
  const overlays = [...overlaysById].map(([id, overlay]) => (
    <Fragment key={id}>{overlay}</Fragment>
  ));
  return [overlays, setOverlay];
}

/** Renders `children` in the enclosing map's overlay list. */
export function OverlayPortal({ children }: { children: ReactElement }): null {
  const id = useId();
  const setOverlay = use(OverlayPortalContext);
  useLayoutEffect(() => setOverlay(id, children), [setOverlay, id, children]);
  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
  return null;
}
