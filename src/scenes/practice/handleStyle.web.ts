// Otherwise the browser takes a finger's drag for a scroll, and cancels it.
export const handleStyle = {touchAction: 'none'};
