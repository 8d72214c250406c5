import type { ComponentProps } from 'react';
import { Text } from '../../ui/text';

/** One line on the Board. It grows less with the system's text size than a page does, since the picture needs the room. */
export function BoardText({ ink, style, ...props }: ComponentProps<typeof Text> & { readonly ink?: string }) {
  return (
    <Text
      variant="control"
      numberOfLines={1}
      maxFontSizeMultiplier={1.25}
      {...props}
      style={[style, ink ? { color: ink } : null]}
    />
  );
}
