import type {CSSProperties} from 'react';

export const Announcement = ({text}: {text: string}) => (
  <div role="status" aria-live="polite" style={unseen}>
    {text}
  </div>
);

const unseen: CSSProperties = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  clipPath: 'inset(50%)',
};
