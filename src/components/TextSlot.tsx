import { Text, type TextProps } from './Text';

/** Styles a string or a number as text, and leaves a view as it is. */
export function TextSlot({ children, ...textProps }: TextProps) {
  if (children === '') return null;
  const isText = typeof children === 'string' || typeof children === 'number';
  return isText ? <Text {...textProps}>{children}</Text> : children;
}
