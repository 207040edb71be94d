import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Scrolls once to the direct child of the scroll view that has `onSectionLayout`, when it is first laid out. */
export function useScrollToSection() {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function onSectionLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: layout.y, animated: false });
  }

  return { scrollRef, onSectionLayout };
}
