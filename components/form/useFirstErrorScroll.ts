import { createContext, type RefObject, useEffect, useRef, useState } from 'react';
import type { TextInput, View } from 'react-native';
import {
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from 'react-native-keyboard-controller';

import { useMotion } from '@/components/motion';
import { spacing } from '@/styles/tokens';

interface InvalidField {
  frame: View;
  input?: TextInput | null;
}

/** The fields of the surrounding `FormScreen` that show an error. Null outside one. */
export const InvalidFieldsContext = createContext<Set<InvalidField> | null>(null);

interface FirstErrorScroll {
  invalidFields: Set<InvalidField>;
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
}

function measureField(field: InvalidField, content: View): Promise<InvalidField & { top: number }> {
  return new Promise((resolve) =>
    field.frame.measureLayout(content, (_left, top) => resolve({ ...field, top })),
  );
}

/** Each time `refusalCount` grows, scrolls to the topmost invalid field and focuses its input, if it has one. */
export function useFirstErrorScroll(refusalCount: number): FirstErrorScroll {
  const { isReduced } = useMotion();
  const [invalidFields] = useState(() => new Set<InvalidField>());
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    async function scrollToFirstError(content: View): Promise<void> {
      const fields = await Promise.all(
        [...invalidFields].map((field) => measureField(field, content)),
      );
      const [firstField] = fields.sort((left, right) => left.top - right.top);
      if (!firstField) return;
      const { top, input } = firstField;
      // The keyboard scrolls the form as it opens or closes, which would interrupt an animation.
      if (!input) await KeyboardController.dismiss();
      scrollViewRef.current?.scrollTo({ y: top - spacing.page, animated: !input && !isReduced });
      input?.focus();
    }
    if (refusalCount > 0 && contentRef.current) void scrollToFirstError(contentRef.current);
  }, [refusalCount, invalidFields, isReduced]);

  return { invalidFields, scrollViewRef, contentRef };
}
