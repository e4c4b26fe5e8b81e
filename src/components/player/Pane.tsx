import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useReadingSize } from '../../hooks/useTheme';

/** Keeps a line under about 75 characters. */
const LINE_EM = 37;
/** Scroll positions are rounded, so two this close are the same. */
const SLACK = 2;

export interface PaneHandle {
  scrollTo(y: number): void;
  /** Scrolls down no further than it takes to show this stretch, or as much of it as fits. */
  bringIntoView(top: number, height: number): void;
}

interface Props {
  label: string;
  ref: Ref<PaneHandle>;
  children: ReactNode;
}

/** A column of text that keeps the reading place when rotation or the font size reflows it. */
export function Pane({ label, ref, children }: Props): ReactElement {
  const { fontSize } = useReadingSize();
  const gutter = useLayout().wide ? space.xxl : space.lg;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const viewport = useRef(0);
  const content = useRef({ flow: '', height: 0 });
  /** Where the student last scrolled to, with the layout that they saw then. */
  const place = useRef({ flow: '', height: 0, y: 0, reflowed: false });

  function placeNow(): number {
    const { flow, height, y } = place.current;
    return y === 0 || flow === content.current.flow ? y : (y * content.current.height) / height;
  }

  function onContentSizeChange(width: number, height: number): void {
    if (height === 0) return;
    const flow = `${Math.round(width)} ${fontSize}`;
    if (flow !== content.current.flow) place.current.reflowed = true;
    if (flow === place.current.flow) place.current.height = height;
    content.current = { flow, height };
    if (place.current.reflowed && place.current.y > 0)
      scroller.current?.scrollTo({ y: placeNow(), animated: false });
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // A reflow moves the offset too, both before it is measured here and when it is put right.
    const measured = Math.abs(contentSize.height - content.current.height) <= SLACK;
    const kept = Math.min(placeNow(), contentSize.height - layoutMeasurement.height);
    if (measured && Math.abs(contentOffset.y - kept) > SLACK)
      place.current = { ...content.current, y: contentOffset.y, reflowed: false };
  }

  useImperativeHandle(ref, () => {
    const scrollTo = (y: number): void =>
      scroller.current?.scrollTo({ y: Math.max(0, y), animated });
    return {
      scrollTo,
      bringIntoView(top, height) {
        const y = Math.min(top - space.md, top + height - viewport.current);
        if (y > placeNow()) scrollTo(y);
      },
    };
  });

  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label={label}
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={onScroll}
      onContentSizeChange={onContentSizeChange}
      onLayout={({ nativeEvent }) => {
        viewport.current = nativeEvent.layout.height;
      }}
      style={styles.scroller}
      contentContainerStyle={[
        styles.column,
        {
          maxWidth: fontSize * LINE_EM + 2 * gutter,
          padding: gutter,
          paddingTop: gutter - space.xs,
        },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { outlineOffset: -2 },
  column: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: space.md },
});
