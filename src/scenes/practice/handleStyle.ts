export const handleStyle = {};
