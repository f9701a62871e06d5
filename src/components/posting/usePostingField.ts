import { createContext, type RefObject, useContext, useImperativeHandle, useRef } from 'react';
import { type FieldError, useController } from 'react-hook-form';
import type { View } from 'react-native';
import type { Posting } from '../../types/posting.types';

export const ScrollToFieldContext = createContext<(field: View) => void>(() => {});

interface PostingField<Value> {
  value: Value;
  onChange(value: Value): void;
  error: FieldError | undefined;
  /** Attach this to the field's outer view, which is the target of `scrollIntoView`. */
  containerRef: RefObject<View | null>;
  scrollIntoView(): void;
}

export const usePostingField = <Name extends keyof Posting>(
  name: Name,
): PostingField<Posting[Name]> => {
  const { field, fieldState } = useController<Posting, keyof Posting>({ name });
  const scrollToField = useContext(ScrollToFieldContext);
  const containerRef = useRef<View>(null);

  const scrollIntoView = (): void => {
    if (containerRef.current) {
      scrollToField(containerRef.current);
    }
  };
  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(field.ref, () => ({ focus: scrollIntoView }));

  return {
    value: field.value as Posting[Name],
    onChange: field.onChange,
    error: fieldState.error,
    containerRef,
    scrollIntoView,
  };
};
