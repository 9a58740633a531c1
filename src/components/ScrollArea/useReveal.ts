import {createContext, useEffect, useMemo, useRef} from 'react';
import {
  AccessibilityInfo,
  type HostInstance,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';

const MARGIN = 16;
const ROOM_FOR_LABEL = 56;
// A line of suggestions, or an error, beneath the input being typed in.
const ROOM_BELOW_INPUT = 44;
// An error sits below its field, which must come into view with it.
const ROOM_FOR_FIELD = 150;

export interface Revealer {
  /** The errors on screen, with their messages. */
  errors: Map<HostInstance, string>;
  reveal(view: HostInstance | null): void;
  /** Names the input to keep in view, now and when the keyboard opens. */
  keepInView(input: HostInstance | null): void;
}

export const RevealContext = createContext<Revealer | null>(null);

interface Span {
  top: number;
  bottom: number;
}

/** Scrolls things into view; each rise of `failedSaves` reveals the first error. */
export function useReveal(failedSaves: number) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const controls = useMemo(() => {
    const errors: Revealer['errors'] = new Map();
    let offset = 0;
    let height = 0;
    let focused: HostInstance | null = null;

    const measure = (view: HostInstance) =>
      new Promise<Span>(resolve => {
        if (contentRef.current) {
          view.measureLayout(contentRef.current, (_x, top, _width, size) =>
            resolve({top, bottom: top + size}),
          );
        }
      });
    const show = ({top, bottom}: Span) => {
      const toShowBottom = Math.max(offset, bottom + MARGIN - height);
      const y = Math.max(0, Math.min(top, toShowBottom));
      if (y !== offset) {
        scrollRef.current?.scrollTo({y});
      }
    };
    const extendUp = ({top, bottom}: Span, room: number) => ({
      top: top - Math.min(room, height / 2),
      bottom,
    });
    const reveal = (view: HostInstance | null, roomBelow = 0) => {
      if (view) {
        measure(view).then(({top, bottom}) =>
          show(extendUp({top, bottom: bottom + roomBelow}, ROOM_FOR_LABEL)),
        );
      }
    };

    async function revealFirstError() {
      const placed = await Promise.all(
        [...errors].map(async ([view, message]) => ({
          message,
          ...(await measure(view)),
        })),
      );
      const [first] = placed.sort((one, other) => one.top - other.top);
      if (first) {
        show(extendUp(first, ROOM_FOR_FIELD));
        AccessibilityInfo.announceForAccessibility(first.message);
      }
    }

    return {
      errors,
      reveal,
      revealFirstError,
      keepInView(input: HostInstance | null) {
        focused = input;
        reveal(focused, ROOM_BELOW_INPUT);
      },
      onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
        offset = nativeEvent.contentOffset.y;
      },
      onLayout({nativeEvent}: LayoutChangeEvent) {
        height = nativeEvent.layout.height;
        reveal(focused, ROOM_BELOW_INPUT);
      },
    };
  }, []);

  useEffect(() => {
    if (failedSaves > 0) {
      const frame = requestAnimationFrame(controls.revealFirstError);
      return () => cancelAnimationFrame(frame);
    }
  }, [failedSaves, controls]);

  return {scrollRef, contentRef, controls};
}
