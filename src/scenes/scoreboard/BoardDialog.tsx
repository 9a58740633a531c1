import {Dialog, type DialogProps} from 'components/Dialog';
import {RefusalMessage} from 'scenes/match-draft/RefusalMessage';
import {useBoard} from './useBoard';

/** A question over the board. It stays open to say why an answer is refused. */
export function BoardDialog({
  children,
  ...dialog
}: Partial<DialogProps> & {title: string}) {
  return (
    <Dialog actions={[]} onCancel={useBoard().close} {...dialog}>
      {children}
      <RefusalMessage />
    </Dialog>
  );
}
