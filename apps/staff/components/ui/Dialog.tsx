import { DialogCard, type DialogProps } from './DialogCard';
import { Overlay } from './Overlay';

/** Open while it is rendered. A dialog that opens over another must be rendered inside it, as iOS demands. */
export function Dialog(props: DialogProps) {
  return (
    <Overlay transparent label={props.title} onClose={props.onClose}>
      <DialogCard {...props} />
    </Overlay>
  );
}
