import type { ComponentProps } from 'react';
import { AppText } from '../../components/AppText';

/** Text in the shared image, which does not depend on the font scale of the sender's device. */
export function CardText(props: ComponentProps<typeof AppText>) {
  return <AppText allowFontScaling={false} {...props} />;
}
